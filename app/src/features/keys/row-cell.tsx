import { glanceAt, type RowValue } from '@cloud-kv/core';
import { StoredText, Text, visibleText } from '../../ui';
import { MASK } from '../pins';

/** One line of a row: stored text, or the app's own `note` in place of it. */
export type Cell = { text: string; isSecret: boolean } | { note: string };

const NOTES = {
  missing: 'No value found',
  large: 'Too large to show here',
  unread: 'Open it to read it',
};

export function valueCell(value: RowValue): Cell {
  if (value.kind !== 'found') return { note: NOTES[value.kind] };
  const { start, isSecret } = value;
  if (!start) return { note: start === null ? 'Not text' : 'Empty' };
  return { text: start.trimEnd() || start, isSecret };
}

/** Metadata, or the field of it that has this name. */
export function jsonCell(json: string, name = ''): Cell {
  const { start, isSecret } = glanceAt(name, { text: json, type: 'text' });
  return { text: start ?? '', isSecret };
}

export const isSecret = (cell: Cell | null) => cell !== null && 'text' in cell && cell.isSecret;

/** For a screen reader. */
export function spoken(cell: Cell, isRevealed: boolean): string {
  if ('note' in cell) return cell.note;
  return cell.isSecret && !isRevealed ? 'masked' : visibleText(cell.text);
}

type Props = { cell: Cell; isRevealed: boolean; quiet?: boolean };

export function CellText({ cell, isRevealed, quiet }: Props) {
  if ('note' in cell) {
    return (
      <Text variant="caption" color="muted" numberOfLines={1}>
        {cell.note}
      </Text>
    );
  }
  const isMasked = cell.isSecret && !isRevealed;
  return (
    <StoredText
      text={isMasked ? MASK : cell.text}
      variant="monoSmall"
      color={quiet || isMasked ? 'muted' : 'text'}
      wrap
      numberOfLines={1}
    />
  );
}
