import {
  isWholeNamespace,
  planCopy,
  planDeleteKeys,
  planExpiration,
  planExport,
  planRename,
  type KeyScope,
  type Kv,
  type Namespace,
  type Plan,
  type Selection,
} from '@cloud-kv/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Download from 'lucide-react-native/icons/download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { push } from '../../navigation';
import { useIsPro } from '../../state/licence';
import { useCanWrite, useSession } from '../../state/session';
import type { MenuItem } from '../../ui';
import { importFile } from '../import';
import { describeScope, useReview } from '../plan';
import { useProGate } from '../pro';
import { ExpirySheet } from './expiry-sheet';
import { NameSheet } from './name-sheet';
import { PrefixSheet } from './prefix-sheet';
import { forgetDrafts, showSheet } from './sheet-host';
import { TargetSheet } from './target-sheet';

type ScopePlanner = (api: Kv, selection: Selection) => Promise<Plan>;

/** The Pro actions on many keys, as menu items. */
export function useBulkActions(namespace: Namespace) {
  const review = useReview();
  const gate = useProGate();
  const badge = useIsPro() ? undefined : 'Pro';
  const canWrite = useCanWrite(namespace);
  const canWriteSomewhere = useSession().accounts.some(({ access }) => access === 'write');

  function start(scope: KeyScope, planner: ScopePlanner) {
    review((api, onProgress) => planner(api, { namespace, scope, onProgress }), {
      background: true,
      subtitle: describeScope(scope),
      scope: scope.kind === 'keys' ? undefined : scope,
      onStart: forgetDrafts,
    });
  }

  function itemsFor(scope: KeyScope): MenuItem[] {
    const named = scope.kind === 'keys' ? null : scope;
    const hasPrefix = named !== null && !isWholeNamespace(named);
    const asking = { namespace, subtitle: describeScope(scope) };

    const askTarget = () =>
      showSheet(
        <TargetSheet
          subtitle={asking.subtitle}
          source={namespace}
          onChoose={(target) => start(scope, (api, keys) => planCopy(api, { ...keys, target }))}
        />,
      );
    const askWhatToDelete = () =>
      showSheet(
        <NameSheet
          title="Delete prefix"
          label="Prefix"
          initial=""
          hint="Every key that starts with it. Left empty, every key in the namespace."
          onReview={(prefix) => start({ kind: 'prefix', prefix }, planDeleteKeys)}
          namespace={namespace}
        />,
      );
    const askPrefix = (title: string, planner: typeof planCopy) => () =>
      named &&
      showSheet(
        <PrefixSheet
          {...asking}
          title={title}
          scope={named}
          onReview={(prefix) =>
            start(scope, (api, keys) => planner(api, { ...keys, target: namespace, prefix }))
          }
        />,
      );
    const askExpiry = () =>
      showSheet(
        <ExpirySheet
          {...asking}
          onReview={(expiry) =>
            start(scope, (api, keys) => planExpiration(api, { ...keys, expiry }))
          }
        />,
      );

    const items: (MenuItem | false)[] = [
      {
        label: 'Export',
        description: 'To a file that wrangler can load',
        icon: Download,
        onPress: () => start(scope, planExport),
      },
      canWrite &&
        named !== null && {
          label: 'Import',
          description: 'From JSON, CSV or a spreadsheet, under the names in it',
          icon: Upload,
          onPress: () => void importFile(review, namespace),
        },
      canWrite &&
        named !== null && {
          label: 'Paste rows',
          description: 'Copied from a spreadsheet',
          icon: ClipboardPaste,
          onPress: () => push('Import', { namespaceId: namespace.id }),
        },
      canWriteSomewhere && {
        label: 'Copy',
        description: 'To another namespace or account',
        icon: FolderInput,
        onPress: askTarget,
      },
      canWrite &&
        hasPrefix && {
          label: 'Duplicate',
          description: 'Under another prefix',
          icon: CopyPlus,
          onPress: askPrefix('Duplicate keys', planCopy),
        },
      canWrite &&
        hasPrefix && {
          label: 'Rename',
          description: 'Move them under another prefix',
          icon: TextCursorInput,
          onPress: askPrefix('Rename keys', (api, { prefix = '', ...keys }) =>
            planRename(api, { ...keys, prefix }),
          ),
        },
      canWrite && { label: 'Change expiration', icon: Timer, onPress: askExpiry },
      canWrite && {
        label: named ? 'Delete prefix' : 'Delete',
        icon: Trash,
        destructive: true,
        onPress: named && !hasPrefix ? askWhatToDelete : () => start(scope, planDeleteKeys),
      },
    ];
    return items.flatMap((item) =>
      item ? { ...item, badge, onPress: () => gate(item.onPress) } : [],
    );
  }

  return { itemsFor };
}
