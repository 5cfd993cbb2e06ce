export const jurisdictionName = (code: string) =>
  code === 'fedramp' ? 'FedRAMP' : code.toUpperCase();
