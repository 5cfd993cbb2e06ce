import type { Namespace } from '@cloud-kv/core';
import { shortened, visibleText } from '../../ui';

/** The title comes first: an account is often named after a long e-mail address. */
export const namespaceLabel = ({ title, account }: Namespace) =>
  `${shortened(visibleText(title), 32)} · ${account.name}`;
