import { BulkFileError, KvError } from '@cloud-kv/core';
import { useSnapshot } from 'valtio';
import { pickFile, type PickedFile } from '../../platform/pick-file';
import type { ActivityEntry } from '../../state/activity';
import { asKnownNow, history } from '../../state/history';
import { useAccess, useConnectionStatus } from '../../state/session';
import { askToConfirm, Button, visibleText } from '../../ui';
import { describeEntry, useReview } from '../plan';

type Review = ReturnType<typeof useReview>;

function reviewRest(review: Review, entry: ActivityEntry, file?: PickedFile): void {
  review(
    (kv, onProgress) =>
      history.planFinish(kv, entry.id, { file, current: asKnownNow, onProgress }).catch((error) => {
        if (!(error instanceof BulkFileError)) throw error;
        throw new KvError('invalid', `This is not the file that was imported. ${error.message}`);
      }),
    {
      background: true,
      subtitle: describeEntry(entry),
      onStart: () => void history.dropPlan(entry.id),
      onRelease: file && (() => file.discard()),
    },
  );
}

async function askForFile(review: Review, entry: ActivityEntry, name: string): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Choose the file again',
    message: `The app keeps no copy of “${visibleText(name)}”. If you pasted the rows, import them again instead: what is done shows as the same.`,
    confirmLabel: 'Choose a file',
  });
  try {
    const file = agreed && (await pickFile());
    if (file) reviewRest(review, entry, file);
  } catch {
    // Plan Review is where a failure stays on screen.
    review(() => Promise.reject(new KvError('invalid', 'The file could not be opened.')));
  }
}

/** Opens a fresh review of a run that has rows left. It draws nothing for any other. */
export function FinishButton({ entry }: { entry: ActivityEntry }) {
  const review = useReview();
  const { online } = useConnectionStatus();
  const plan = useSnapshot(history.state).changes.find(({ id }) => id === entry.id)?.plan;
  if (useAccess(entry.account.id) !== 'write' || !plan || entry.undone) return null;

  return (
    <Button
      label="Finish"
      accessibilityLabel={`Finish: ${describeEntry(entry)}`}
      variant="plain"
      compact
      disabled={!online}
      onPress={() =>
        plan.file ? void askForFile(review, entry, plan.file.name) : reviewRest(review, entry)
      }
    />
  );
}
