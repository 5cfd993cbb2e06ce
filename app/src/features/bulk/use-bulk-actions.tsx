import {
  isWholeNamespace,
  planCopy,
  planDeleteKeys,
  planExpiration,
  planExport,
  planRename,
  planRewrite,
  type KeyScope,
  type Kv,
  type Namespace,
  type Plan,
  type Rewrite,
  type Selection,
} from '@cloud-kv/core';
import Braces from 'lucide-react-native/icons/braces';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Replace from 'lucide-react-native/icons/replace';
import Sheet from 'lucide-react-native/icons/sheet';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { push } from '../../navigation';
import { useIsPro } from '../../state/licence';
import type { ReviewOptions } from '../../state/review';
import { useCanWrite } from '../../state/namespace-marks';
import { useSession } from '../../state/session';
import type { MenuItem } from '../../ui';
import { deleteFromFile, importFile } from '../import';
import { describeRewrite, describeScope, useReview } from '../plan';
import { useWithPro } from '../pro';
import { ExpirySheet } from './expiry-sheet';
import { NameSheet } from './name-sheet';
import { PrefixSheet } from './prefix-sheet';
import { ReplaceSheet, SetFieldSheet, type Searched } from './rewrite-sheets';
import { forgetDrafts, showSheet } from './sheet-host';
import { TargetSheet } from './target-sheet';

type ScopePlanner = (api: Kv, selection: Selection) => Promise<Plan>;

/** The Pro actions on many keys, as menu items. */
export function useBulkActions(namespace: Namespace) {
  const review = useReview();
  const withPro = useWithPro();
  const badge = useIsPro() ? undefined : 'Pro';
  const canWrite = useCanWrite(namespace);
  const canWriteSomewhere = useSession().accounts.some(({ access }) => access === 'write');

  function start(scope: KeyScope, planner: ScopePlanner, options?: ReviewOptions) {
    review((api, onProgress) => planner(api, { namespace, scope, onProgress }), {
      background: true,
      subtitle: describeScope(scope),
      scope: scope.kind === 'keys' ? undefined : scope,
      onStart: forgetDrafts,
      ...options,
    });
  }

  const rewriting = (scope: KeyScope) => ({
    subtitle: describeScope(scope),
    onReview: (change: Omit<Rewrite, 'name'>) =>
      start(scope, (api, keys) => planRewrite(api, { ...keys, ...change }), {
        subtitle: `${describeRewrite(change)}, ${describeScope(scope).replace('For', 'for')}`,
      }),
  });
  const askReplacement = (scope: KeyScope, searched?: Searched) =>
    showSheet(<ReplaceSheet {...rewriting(scope)} searched={searched} />);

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
      {
        label: 'Export as CSV',
        icon: Sheet,
        onPress: () => start(scope, planExport, { format: 'csv' }),
      },
      {
        label: 'Export as JSON Lines',
        icon: FileText,
        onPress: () => start(scope, planExport, { format: 'jsonl' }),
      },
      canWrite &&
        named !== null && {
          label: 'Import',
          description: 'From JSON, CSV or a spreadsheet',
          icon: Upload,
          onPress: () => void importFile(review, { namespace, scope: named }),
        },
      canWrite &&
        named !== null && {
          label: 'Paste rows',

          icon: ClipboardPaste,
          onPress: () => push('Import', { namespaceId: namespace.id, scope: named }),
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
      canWrite && {
        label: 'Replace in values',
        icon: Replace,
        onPress: () => askReplacement(scope),
      },
      canWrite && {
        label: 'Set a field',
        icon: Braces,
        onPress: () => showSheet(<SetFieldSheet {...rewriting(scope)} />),
      },
      canWrite && { label: 'Change expiration', icon: Timer, onPress: askExpiry },
      canWrite &&
        named !== null && {
          label: 'Delete from a file',
          icon: FileX,
          destructive: true,
          onPress: () => void deleteFromFile(review, { namespace, scope: named }),
        },
      canWrite && {
        label: named ? 'Delete prefix' : 'Delete',
        icon: Trash,
        destructive: true,
        onPress: named && !hasPrefix ? askWhatToDelete : () => start(scope, planDeleteKeys),
      },
    ];
    return items.flatMap((item) =>
      item ? { ...item, badge, onPress: () => withPro(item.onPress) } : [],
    );
  }

  return {
    itemsFor,
    replaceIn: (scope: KeyScope, searched: Searched) =>
      withPro(() => askReplacement(scope, searched)),
  };
}
