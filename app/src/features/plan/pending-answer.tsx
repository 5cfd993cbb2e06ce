import { valueLine, type KeyRecord } from '@cloud-kv/core';
import { Notice, visibleText } from '../../ui';
import { describeExpiry } from './plan-words';

type Props = {
  /** The app's own pending write, which the plan starts from. `null` is a delete. */
  written: KeyRecord | null;
  /** What Cloudflare gave instead. It is left out where nothing is pending. */
  answered: KeyRecord | null | undefined;
  ofSource?: boolean;
};

/** The answer, in the part that tells it from the write. */
function describeAnswer(answered: KeyRecord | null, written: KeyRecord | null): string {
  if (!answered) return 'that there is no such key';
  if (answered.value !== written?.value) {
    const { before } = valueLine(answered, written);
    return typeof before === 'string' ? `“${visibleText(before)}”` : 'with a binary value';
  }
  if (answered.metadata === written.metadata) {
    return `with the expiration ${describeExpiry(answered)}`;
  }
  return answered.metadata
    ? `with the metadata ${visibleText(answered.metadata)}`
    : 'with no metadata';
}

/** Says why a review starts from something else than Cloudflare's answer, and gives that answer. */
export function PendingAnswer({ written, answered, ofSource }: Props) {
  if (answered === undefined) return null;
  const change = `your last ${written ? 'write' : 'delete'}${ofSource ? ' of the source' : ''}`;
  return (
    <Notice tone="warning" title={`Cloudflare does not show ${change} yet`}>
      {`It still answers ${describeAnswer(answered, written)}. That is lag, unless someone has put it back. This review starts from ${change}, so that you need not wait.`}
    </Notice>
  );
}
