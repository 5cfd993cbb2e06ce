import { pastedRows, type Namespace } from '@cloud-kv/core';
import { useEffect, useMemo, useState } from 'react';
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
import { useReview } from '../plan';
import { ColumnList } from './column-list';
import { FileOptions } from './file-options';
import { endHandover, findHandover } from './held-files';
import { chooseColumns, reviewImport } from './review-import';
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
  useEffect(() => (fileId ? () => endHandover(fileId) : undefined), [fileId]);

  if (namespace) return <Import namespace={namespace} fileId={fileId} routeKey={route.key} />;
  return (
    <Screen title="Import">
      <ErrorState title="Nothing was changed" message="This namespace no longer exists." />
    </Screen>
  );
}

type Props = { namespace: Namespace; fileId: string | undefined; routeKey: string };

function Import({ namespace, fileId, routeKey }: Props) {
  const review = useReview();
  const [handover] = useState(() => (fileId ? findHandover(fileId) : undefined));
  const [text, setText] = useState('');
  const pasted = useMemo(() => (text.trim() ? pastedRows(text) : null), [text]);
  const draft = useImportDraft(handover?.hold.file ?? pasted, handover?.fault);
  const releaseDraft = useDraftGuard(draft.hasChanged || pasted !== null);
  const { file } = draft;

  function openReview() {
    if (!file) return;
    reviewImport(
      review,
      { namespace, file },
      {
        onRelease: handover?.hold.another().release,
        onQuestion: draft.ask,
        onStart() {
          releaseDraft();
          dropScreen(routeKey);
        },
      },
    );
  }

  const into = shortened(visibleText(namespace.title), 32);
  return (
    <Screen
      title={handover ? 'Columns' : 'Paste rows'}
      subtitle={`Into ${into}${handover ? `, from ${visibleText(handover.hold.file.name)}` : ''}`}
      footer={<Button label="Review" variant="primary" disabled={!file} onPress={openReview} />}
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
        <Choices draft={draft} isPasted={!handover} />
      ) : (
        <Button
          label="Choose the columns of a file instead"
          variant="plain"
          onPress={() => void chooseColumns(review, namespace)}
        />
      )}
    </Screen>
  );
}

function Choices({ draft, isPasted }: { draft: ImportDraft; isPasted: boolean }) {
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

  return (
    <>
      {fault && <Notice tone="danger">{fault.message}</Notice>}
      {isNames && (
        <Notice tone="danger" title="This is a list of names">
          A key list without values has nothing to import.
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
