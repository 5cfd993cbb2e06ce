import { pastedRows, type Namespace } from '@cloud-kv/core';
import { useMemo, useState } from 'react';
import { dropScreen, useDraftGuard, type ScreenProps } from '../../navigation';
import { useNamespace } from '../../state/session';
import {
  Button,
  ErrorState,
  FieldFrame,
  LoadingState,
  Notice,
  Screen,
  Segmented,
  shortened,
  TextField,
  visibleText,
} from '../../ui';
import { LabelledLine } from '../labels';
import { useReview } from '../plan';
import { ColumnList } from './column-list';
import { FileOptions } from './file-options';
import { useHandover, type Handover } from './held-files';
import { NameActions, NameChoices } from './names-step';
import { chooseColumns, compareHeld, reviewFile } from './review-import';
import { SampleKeys } from './sample-keys';
import { useImportDraft, type ImportDraft } from './use-import-draft';

const DATE_ORDERS = [
  { value: 'day-first', label: 'Day first' },
  { value: 'month-first', label: 'Month first' },
] as const;

/** Says how a file, or rows that are pasted here, become keys. It stays under its preview. */
export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { namespaceId, fileId } = route.params;
  const namespace = useNamespace(namespaceId);
  const handover = useHandover(fileId);

  if (namespace) return <Import namespace={namespace} route={route} handover={handover} />;
  return (
    <Screen title="Import">
      <ErrorState title="Nothing was changed" message="This namespace no longer exists." />
    </Screen>
  );
}

type Props = Pick<ScreenProps<'Import'>, 'route'> & {
  namespace: Namespace;
  handover: Handover | undefined;
};

function Import({ namespace, route, handover }: Props) {
  const { scope, use } = route.params;
  const review = useReview();

  const [text, setText] = useState('');
  const pasted = useMemo(() => (text.trim() ? pastedRows(text) : null), [text]);
  const draft = useImportDraft(handover?.hold.file ?? pasted, handover?.fault);
  const releaseDraft = useDraftGuard(draft.hasChanged || pasted !== null);
  const forNames = draft.isNames || use === 'delete';
  const file = forNames ? draft.namesFile : draft.file;

  function leave() {
    releaseDraft();
    dropScreen(route.key);
  }

  function openReview() {
    if (!file) return;
    reviewFile(
      review,
      { namespace, scope, file, forNames },
      {
        onRelease: handover?.hold.another().release,
        onQuestion: draft.ask,
        onStart: leave,
      },
    );
  }

  function compare() {
    if (!file || !handover) return;
    releaseDraft();
    compareHeld({ namespace, scope }, { ...handover.hold.another(), file });
  }

  const main =
    use === 'compare'
      ? { label: 'Compare', onPress: compare }
      : { label: 'Review', shortcut: 'review' as const, onPress: openReview };
  const into = shortened(visibleText(namespace.title), 32);
  return (
    <Screen
      title={handover ? (forNames ? 'Key names' : 'Columns') : 'Paste rows'}
      subtitle={
        <LabelledLine
          namespace={namespace}
          words={`${forNames || use ? 'For' : 'Into'} ${into}${handover ? `, from ${visibleText(handover.hold.file.name)}` : ''}`}
        />
      }
      footer={
        forNames ? (
          <NameActions
            namespace={namespace}
            draft={draft}
            onDelete={openReview}
            onSelected={leave}
          />
        ) : (
          <Button {...main} variant="primary" disabled={!file} />
        )
      }
    >
      {!handover && (
        <TextField
          label="Rows"
          hint="Copy the cells in a spreadsheet, and paste them here. CSV and JSON work too."
          verbatim
          multiline
          value={text}
          onChangeText={setText}
        />
      )}
      {handover || pasted ? (
        <Choices draft={draft} isPasted={!handover} forNames={use === 'delete'} />
      ) : (
        <Button
          label="Choose the columns of a file instead"
          variant="plain"
          onPress={() => void chooseColumns(review, { namespace, scope })}
        />
      )}
    </Screen>
  );
}

type ChoicesProps = { draft: ImportDraft; isPasted: boolean; forNames: boolean };

function Choices({ draft, isPasted, forNames }: ChoicesProps) {
  const { outline, choices, trial, fault, isNames, dateQuestion, choose } = draft;
  if (!outline && draft.isReading) return <LoadingState label="Reading the file" />;

  const options = <FileOptions draft={draft} isPasted={isPasted} />;
  // What is in doubt comes first, and stays where it was while the user changes it.
  const areOptionsFirst =
    !isPasted &&
    (fault?.kind === 'encoding' ||
      !!choices.encoding ||
      (outline?.parts.length ?? 0) > 1 ||
      !!outline?.doubt);
  const { columns = [] } = choices;
  const faultNotice = fault && <Notice tone="danger">{fault.message}</Notice>;
  if (forNames) {
    return (
      <>
        {faultNotice}
        {outline && <NameChoices draft={draft} />}
        {options}
      </>
    );
  }

  return (
    <>
      {faultNotice}
      {isNames && (
        <Notice tone="warning" title="This is a list of names">
          A key list without values has nothing to import. You can select or delete its keys.
        </Notice>
      )}
      {outline?.doubt && <Notice>{outline.doubt}</Notice>}
      {areOptionsFirst && options}
      {outline && (trial ? columns.length > 0 : isNames && columns.length > 1) && (
        <ColumnList
          outline={outline}
          columns={columns}
          onChange={(changed) => choose({ columns: changed })}
        />
      )}
      {isNames && columns.length < 2 && <NameChoices draft={draft} />}
      {trial?.problem && <Notice tone="warning">{trial.problem}</Notice>}
      {(dateQuestion ?? choices.dateOrder) && (
        <FieldFrame
          label="Order of dates"
          error={choices.dateOrder ? undefined : (dateQuestion ?? undefined)}
        >
          <Segmented
            label="Order of dates"
            options={DATE_ORDERS}
            value={choices.dateOrder}
            onChange={(dateOrder) => choose({ dateOrder })}
          />
        </FieldFrame>
      )}
      {trial && (
        <TextField
          label="Key prefix"
          hint="Optional. It goes in front of every key."
          verbatim
          value={choices.keyPrefix ?? ''}
          onChangeText={(keyPrefix) => choose({ keyPrefix })}
        />
      )}
      {trial?.problem === null && (!dateQuestion || choices.dateOrder) && (
        <SampleKeys rows={trial.rows} />
      )}
      {!areOptionsFirst && options}
    </>
  );
}
