import {
  encodeUtf8,
  planWrite,
  replaceField,
  type JsonField,
  type Namespace,
} from '@cloud-kv/core';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { LoadedKey } from '../../state/open-key';
import { useCanWrite, useConnectionStatus } from '../../state/session';
import { useReview } from '../plan';
import { FieldSheet, ValueViewer } from '../values';

/** A field is known by its place in one text, so the key that it was found in stays with it. */
type ChosenField = LoadedKey & { field: JsonField };

type Props = { namespace: Namespace; loaded: LoadedKey; header: ReactNode };

/** A key's value, in which one JSON field at a time can be changed. */
export function KeyPreview({ namespace, loaded, header }: Props) {
  const review = useReview();
  const canWrite = useCanWrite(namespace);
  const { online } = useConnectionStatus();
  const [chosen, setChosen] = useState<ChosenField | null>(null);
  // The sheet makes way for Plan Review, and comes back with its draft after a Cancel.
  const isOnTop = useIsFocused();
  const close = () => setChosen(null);

  function reviewField({ record, value, field }: ChosenField, token: string) {
    const changed = encodeUtf8(replaceField(value.text ?? '', field, token));
    const edit = { namespace, name: record.name, basis: record, value: changed };
    review((api) => planWrite(api, edit), { onDone: close });
  }

  return (
    <>
      <ValueViewer
        value={loaded.value}
        header={header}
        onField={(field) => setChosen({ ...loaded, field })}
      />
      {chosen && (
        <FieldSheet
          field={chosen.field}
          visible={isOnTop}
          offline={!online}
          onClose={close}
          onReview={canWrite ? (token) => reviewField(chosen, token) : undefined}
        />
      )}
    </>
  );
}
