// A file that is read only for its key names: to delete those keys, or to select them.

import { findNamedKeys, toKvError, withOptions, type Namespace } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { treeSelection } from '../../state/key-selection';
import { currentApi } from '../../state/session';
import { Button, formatQuantity, Inline, Notice, showToast, TextField } from '../../ui';
import { ChoiceRow } from './choice-row';
import { excerpt, SampleText } from './sample-keys';
import type { ImportDraft } from './use-import-draft';

/** Which column holds the names, and what goes in front of them. */
export function NameChoices({ draft: { outline, choices, choose } }: { draft: ImportDraft }) {
  const { columns = [], keyPrefix = '' } = choices;
  const keyAt = columns.findIndex(({ role }) => role === 'key');
  const examples = outline?.examples[keyAt]?.map((name) => excerpt(keyPrefix + name));
  const chooseKey = (chosen: number) =>
    choose({ columns: columns.map((it, at) => ({ ...it, role: at === chosen ? 'key' : null })) });

  return (
    <>
      {columns.length > 1 && (
        <ChoiceRow
          label="Key names"
          options={columns.map(({ name }, at) => ({ value: at, label: excerpt(name) }))}
          value={keyAt}
          onChange={chooseKey}
        />
      )}
      <TextField
        label="Key prefix"
        hint="Optional. It goes in front of every key."
        verbatim
        value={keyPrefix}
        onChangeText={(typed) => choose({ keyPrefix: typed })}
      />
      {examples && <SampleText muted text={examples.join('  ·  ')} />}
    </>
  );
}

type Props = { namespace: Namespace; draft: ImportDraft; onDelete(): void; onSelected(): void };

export function NameActions({ namespace, draft: { namesFile }, onDelete, onSelected }: Props) {
  const [finding, setFinding] = useState<AbortController | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  useEffect(() => () => finding?.abort(), [finding]);

  async function select() {
    if (!namesFile || finding) return;
    const controller = new AbortController();
    setFinding(controller);
    setProblem(null);
    try {
      const kv = withOptions(currentApi(), { signal: controller.signal });
      const { entries, missing } = await findNamedKeys(kv, { namespace, file: namesFile });
      if (entries.length === 0) return setProblem('None of these names is a key here.');
      treeSelection.end();
      treeSelection.add(namespace.id, entries);
      if (missing > 0)
        showToast(`${formatQuantity(missing, 'name is', 'names are')} not a key here`);
      onSelected();
    } catch (error) {
      setProblem(toKvError(error).message);
    } finally {
      setFinding(null);
    }
  }

  return (
    <>
      {problem && <Notice tone="danger">{problem}</Notice>}
      <Inline wrap>
        <Button
          label="Select these keys"
          grow
          busy={finding !== null}
          disabled={!namesFile}
          onPress={() => void select()}
        />
        <Button
          label="Delete these keys"
          variant="destructive"
          grow
          disabled={!namesFile}
          onPress={onDelete}
        />
      </Inline>
    </>
  );
}
