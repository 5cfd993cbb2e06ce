export type Account = { id: string; name: string };

export const JURISDICTIONS = ['eu', 'us', 'fedramp'] as const;
export type Jurisdiction = (typeof JURISDICTIONS)[number];

export type Namespace = {
  id: string;
  title: string;
  account: Account;
  jurisdiction: string | null;
  /** Instant namespaces keep no metadata for Workers. */
  instant: boolean;
  /** Whether Cloudflare decodes `%xx` in a key's path here. Old namespaces may not. */
  decodesPaths: boolean;
};

const MAX_TITLE_LENGTH = 512;

export function namespaceTitleProblem(title: string): string | null {
  if (title.trim() === '') return 'A title cannot be empty';
  return [...title].length > MAX_TITLE_LENGTH ? 'A title can be at most 512 characters' : null;
}

export const isCloudflareId = (text: string) => /^[0-9a-f]{32}$/.test(text);
