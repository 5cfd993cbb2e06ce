import { CodeGenerator } from 'expo/config-plugins';

/** Adds code to a native file, once. Throws if a new Expo template no longer has the anchor line. */
export function insertAfter(file: { contents: string }, anchor: RegExp, tag: string, code: string) {
  const edit = { src: file.contents, newSrc: code, tag, anchor, offset: 1, comment: '//' };
  file.contents = CodeGenerator.mergeContents(edit).contents;
}
