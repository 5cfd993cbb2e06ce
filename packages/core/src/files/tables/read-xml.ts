import { Parser } from 'saxen';
import { BulkFileError, type OnBytesRead } from '../bulk-file';
import { decodeText } from '../text-stream';
import { damaged, unpack, type ZipEntry } from './zip';

/** A workbook's parts nest about ten deep. */
const MAX_DEPTH = 100;

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const ENTITY_OR_LINE_END = /&(?:#x([\da-f]+)|#(\d+)|(amp|lt|gt|quot|apos));|\r\n?/gi;

export type Attributes = Record<string, string | undefined>;

/** Names come without their namespace's prefix, and attributes still escaped. */
export type XmlHandlers = {
  open(name: string, attributes: () => Attributes): void;
  close?(name: string): void;
  text?(text: string): void;
};

/** saxen's own `decode` breaks characters past U+FFFF, and leaves line ends as they are. */
export const unescapeXml = (text: string) =>
  text.replace(ENTITY_OR_LINE_END, (found, hex?: string, decimal?: string, name?: string) => {
    if (name) return ENTITIES[name] ?? found;
    return hex || decimal ? String.fromCodePoint(hex ? parseInt(hex, 16) : Number(decimal)) : '\n';
  });

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Parses one part of a workbook, and yields after each piece of it. */
export async function* readXml(
  part: ZipEntry,
  handlers: XmlHandlers,
  onProgress?: OnBytesRead,
): AsyncGenerator<never[]> {
  let depth = 0;
  const parser = new Parser()
    .on('openTag', (name, attributes) => {
      if (++depth > MAX_DEPTH) throw damaged();
      handlers.open(localName(name), attributes);
    })
    .on('closeTag', (name) => {
      depth--;
      handlers.close?.(localName(name));
    })
    .on('text', (text) => handlers.text?.(unescapeXml(text)))
    .on('cdata', (text) => handlers.text?.(text));

  let held = '';
  try {
    for await (const piece of decodeText(unpack(part), 'utf-8', onProgress)) {
      // The parser is given whole tags, and a long text at once, or it would read them again.
      const cut = piece.lastIndexOf('<');
      if (cut >= 0) parser.write(held + piece.slice(0, cut));
      held = cut >= 0 ? piece.slice(cut) : held + piece;
      yield [];
    }
    parser.write(held).end();
  } catch (error) {
    throw error instanceof BulkFileError && error.kind === 'unreadable' ? error : damaged();
  }
}

/** The attributes of each element of a small part, with the name of its parent. */
export async function* readElements(
  part: ZipEntry | undefined,
  onElement: (name: string, attributes: () => Attributes, parent: string | undefined) => void,
): AsyncGenerator<never[]> {
  const parents: string[] = [];
  if (!part) return;
  yield* readXml(part, {
    open(name, attributes) {
      onElement(name, attributes, parents.at(-1));
      parents.push(name);
    },
    close: () => void parents.pop(),
  });
}
