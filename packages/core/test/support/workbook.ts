import { strToU8, zipSync } from 'fflate';

const link = (id, type, target) =>
  `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`;

/** A cell is text, or `{ xml }` for the whole of its element. */
export const sheetRows = (rows) =>
  rows
    .map((cells) => cells.map((cell) => cell.xml ?? `<c t="inlineStr"><is><t>${cell}</t></is></c>`))
    .map((cells) => `<row>${cells.join('')}</row>`)
    .join('');

/**
 * An .xlsx file. `sheets` has the XML of each sheet's rows by its name, `strings` that of the shared
 * strings, and `formats` the number format of each style from 1 on: a code, or a built-in's number.
 */
export function workbook(sheets, { strings = '', formats = [], hidden = [], is1904 = false } = {}) {
  const names = Object.keys(sheets);
  const each = (list, write) => list.map(write).join('');
  const idOf = (format, at) => (typeof format === 'number' ? format : 164 + at);
  const parts = {
    '_rels/.rels': `<Relationships>${link('w', 'officeDocument', 'xl/workbook.xml')}</Relationships>`,
    'xl/workbook.xml': `<workbook><workbookPr date1904="${is1904}"/><sheets>${each(
      names,
      (name, at) =>
        `<sheet name="${name}" r:id="s${at}" state="${hidden.includes(name) ? 'hidden' : 'visible'}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${
      each(names, (_, at) => link(`s${at}`, 'worksheet', `/xl/worksheets/${at}.xml`)) +
      link('t', 'sharedStrings', 'sharedStrings.xml') +
      link('f', 'styles', 'styles.xml')
    }</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${strings}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts>${each(
      formats,
      (format, at) => `<numFmt numFmtId="${164 + at}" formatCode="${format}"/>`,
    )}</numFmts><cellXfs>${each(
      [0, ...formats],
      (format, at) => `<xf numFmtId="${idOf(format, at - 1)}"/>`,
    )}</cellXfs></styleSheet>`,
  };
  for (const [at, name] of names.entries()) {
    parts[`xl/worksheets/${at}.xml`] =
      `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`;
  }
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}

/** Makes the archive's directory lie about the size that one part unpacks to. */
export function declareSize(bytes, path, size) {
  const archive = Buffer.from(bytes);
  const entry = archive.lastIndexOf(path) - 46;
  archive.writeUInt32LE(size, entry + 24);
  return archive;
}
