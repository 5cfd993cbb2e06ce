import type { Api } from '../cloudflare/api';
import { encodeBase64, encodeUtf8 } from '../model/bytes';
import { caselessLiteral } from '../model/contains-text';
import type { KeyEntry } from '../model/key-entry';
import type { Namespace } from '../model/namespace';
import type { StoredValue } from '../model/stored-value';
import { readRecords } from '../store/read-records';
import type { Reader } from '../store/reader';
import type { SearchStep } from './search-keys';

export type ValueQuery = { text: string; ignoreCase: boolean; reader: Reader };

const CHARS_BEFORE = 10;
const EXCERPT_LENGTH = 90;

/** Reads each value and looks for plain text in it. A value that cannot be read counts as unread. */
export async function* searchValues(
  api: Api,
  namespace: Namespace,
  entries: readonly KeyEntry[],
  query: ValueQuery,
): AsyncGenerator<SearchStep, void> {
  const excerptOf = createExcerpter(query);
  for await (const results of readRecords(api, namespace, entries, { reader: query.reader })) {
    const hits = results.flatMap((result) => {
      const excerpt = result.kind === 'read' ? excerptOf(result.record) : null;
      return excerpt === null ? [] : [{ ...result.entry, excerpt }];
    });
    const unread = results.filter(({ kind }) => kind === 'failed').length;
    yield { hits, searched: results.length, unread };
  }
}

function createExcerpter({ text, ignoreCase }: ValueQuery) {
  const finder = (needle: string) => {
    const literal = caselessLiteral(needle);
    return (value: string) => (ignoreCase ? value.search(literal) : value.indexOf(needle));
  };
  const findInText = finder(text);
  // `atob` gives one character a byte, so bytes are searched natively too.
  const findInBytes = finder(atob(encodeBase64(encodeUtf8(text))));

  return ({ value, base64 }: StoredValue): string | null => {
    const at = base64 ? findInBytes(atob(value)) : findInText(value);
    if (at === -1) return null;
    if (base64) return `at byte ${at}`;
    const start = Math.max(0, at - CHARS_BEFORE);
    const end = start + EXCERPT_LENGTH;
    // Rebuilt from its characters: a plain slice would keep the whole value in memory.
    const words = [...value.slice(start, end).replace(/\p{Surrogate}/gu, '')].join('');
    return (
      (start > 0 ? '…' : '') + words.replace(/\s+/g, ' ').trim() + (end < value.length ? '…' : '')
    );
  };
}
