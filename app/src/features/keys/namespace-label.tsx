import type { Namespace } from '@cloud-kv/core';
import { shortened, visibleText } from '../../ui';
import { LabelledLine } from '../labels';

/**
 * Says which namespace a header or a heading is about, under its label. The title comes before the
 * account, which is often named after a long e-mail address.
 */
export function namespaceLabel(namespace: Namespace, ...more: string[]) {
  const parts = [shortened(visibleText(namespace.title), 40), namespace.account.name, ...more];
  return <LabelledLine namespace={namespace} words={parts.join(' · ')} />;
}
