import { KvError } from '../../model/kv-error';
import { memberEnd, plainName, readContainer, rootOf, type Member } from '../json/container';
import { pathStep } from '../json/json-field';
import { jsonInString, withStringText } from '../json/json-in-string';
import { compactJson } from '../json/json-text';
import { entriesOf, layOutAt, layoutOf, withMembers } from '../json/layout';
import { isOpener } from '../json/tokens';
import type { PathStep } from './parse-path';

const isIndex = (step: PathStep) => /^(?:0|[1-9]\d*)$/.test(String(step));

const stepInWords = (step: PathStep) =>
  pathStep(
    typeof step === 'number'
      ? { name: null, index: step }
      : { name: JSON.stringify(step), index: 0 },
  );

const withValue = (text: string, member: Member, value: string) =>
  text.slice(0, member.valueStart) + value + text.slice(memberEnd(member));

/**
 * JSON with `json` at the path, or with nothing there if that is `null`. Objects that are missing
 * on the way are made, and items are not. Throws where the path cannot be followed to set a field.
 */
export function editAtPath(whole: string, steps: readonly PathStep[], json: string | null): string {
  function deadEnd(text: string, depth: number, what: string): string {
    if (json === null) return text;
    throw new KvError('invalid', `$${steps.slice(0, depth).map(stepInWords).join('')} ${what}`);
  }

  /** `at` is the value in `text` that the first `depth` steps lead to. */
  function edit(text: string, at: Member, depth: number): string {
    const step = steps[depth];
    if (step === undefined) {
      const isSame = compactJson(at.value) === compactJson(json!);
      return isSame
        ? text
        : withValue(text, at, layOutAt(text, at.valueStart, json!, layoutOf(text)));
    }

    const inner = jsonInString(at.value);
    if (inner !== null) {
      return withValue(text, at, withStringText(at.value, edit(inner, rootOf(inner), depth)));
    }
    const isArray = at.value[0] === '[';
    if (!isOpener(at.value[0]) || (isArray ? !isIndex(step) : typeof step === 'number')) {
      return deadEnd(
        text,
        depth,
        typeof step === 'number' ? 'is not an array' : 'is not an object',
      );
    }

    const container = readContainer(text, at.valueStart);
    const isWanted = ({ name }: Member, index: number) =>
      name === null ? index === Number(step) : plainName(name) === step;
    // Of fields with one name a parser keeps the last, and would keep another if only that went.
    const found = container.members.filter(isWanted).at(-1);
    if (found && (json !== null || depth + 1 < steps.length)) return edit(text, found, depth + 1);

    const options = { layout: layoutOf(text) };
    const others = entriesOf(container).filter((_, it) => !isWanted(container.members[it]!, it));
    if (json === null) return found ? withMembers(container, others, options) : text;

    const rest = steps.slice(depth + 1);
    if (isArray) return deadEnd(text, depth, `has no item ${step}`);
    const item = rest.findIndex((it) => typeof it === 'number');
    if (item >= 0) return deadEnd(text, depth + 1 + item, 'does not exist');
    const value = rest.reduceRight<string>((held, it) => `{${JSON.stringify(it)}:${held}}`, json);
    return withMembers(container, [...others, { name: JSON.stringify(step), value }], options);
  }

  return edit(whole, rootOf(whole), 0);
}
