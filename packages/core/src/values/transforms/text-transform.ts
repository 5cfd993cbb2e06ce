import { utf8Length } from '../../model/bytes';
import { KvError, refuse } from '../../model/kv-error';
import { valueSizeProblem } from '../../model/limits';
import type { Lazy } from '../../time/slicing';
import { isJson } from '../detect-type';
import { inputToken, NOT_ONE_VALUE } from '../json/edit-field';
import { editAtPath } from './edit-at-path';
import { parsePath } from './parse-path';
import { textReplacer, type Replacement } from './replace-text';

/** A change that can be made in any number of texts. It is plain data, so a plan can hold it. */
export type TextTransform =
  | ({ kind: 'replace' } & Replacement)
  | { kind: 'set-field'; path: string; json: string }
  | { kind: 'remove-field'; path: string };

/** In words for the user. */
type Problem = { problem: string };

/**
 * Gives a text back as it is where there is nothing to change. It pauses between matches, since
 * without a JIT a regular expression takes seconds a megabyte.
 */
export type Transformer = (text: string) => Lazy<never, { text: string } | Problem>;

type Editor = (text: string) => Lazy<never, string>;

function toProblem(error: unknown): Problem {
  if (error instanceof KvError || error instanceof RangeError) return { problem: error.message };
  throw error;
}

function editorFor(transform: TextTransform): Editor {
  if (transform.kind === 'replace') return textReplacer(transform);
  const steps = parsePath(transform.path);
  const isSet = transform.kind === 'set-field';
  const json = isSet ? inputToken({ as: 'json', input: transform.json }) : null;
  if (isSet && json === null) refuse(NOT_ONE_VALUE);
  return function* (text) {
    if (!isJson(text)) refuse('Not JSON');
    yield null;
    return editAtPath(text, steps, json);
  };
}

function* transformed(stored: string, edit: Editor): ReturnType<Transformer> {
  try {
    const text = yield* edit(stored);
    if (text !== stored) refuse(valueSizeProblem(utf8Length(text)));
    return { text };
  } catch (error) {
    return toProblem(error);
  }
}

/** Checks a transform once, for all the texts that it is to change. Every other byte is kept. */
export function compileTransform(transform: TextTransform): Transformer | Problem {
  try {
    const edit = editorFor(transform);
    return (text) => transformed(text, edit);
  } catch (error) {
    return toProblem(error);
  }
}
