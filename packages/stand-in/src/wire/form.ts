export type Form = Map<string, string>;

/** Reads a query or a form body, where `+` is a space. Throws on a broken escape. */
export function parseForm(text: string): Form {
  const unescape = (part: string) => decodeURIComponent(part.replace(/\+/g, ' '));
  const form: Form = new Map();
  for (const pair of text.split('&').filter(Boolean)) {
    const [name = '', ...value] = pair.split('=');
    form.set(unescape(name), unescape(value.join('=')));
  }
  return form;
}

export const formatForm = (fields: Record<string, string>) =>
  Object.entries(fields)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
