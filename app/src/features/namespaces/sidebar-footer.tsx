import type { Access } from '@cloud-kv/core';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { openBesideTree } from '../../navigation';
import { useIsPro } from '../../state/licence';
import { Badge, IconButton, Inline, space, Touchable, touchTarget } from '../../ui';
import { ACCESS_BADGES } from './account-row';

/** `mode` is unknown until an account has loaded. */
export function SidebarFooter({ mode }: { mode: Access | undefined }) {
  const isPro = useIsPro();
  return (
    <Inline gap="none" wrap style={styles.footer}>
      {mode && (
        <View accessible role="status" aria-label={`Connection mode: ${ACCESS_BADGES[mode].label}`}>
          <Badge {...ACCESS_BADGES[mode]} />
        </View>
      )}
      <Touchable
        label={isPro ? 'Pro enabled' : 'Free: see what Pro adds'}
        onPress={() => openBesideTree(isPro ? 'Settings' : 'ProUnlock')}
        style={styles.licence}
      >
        <Badge label={isPro ? 'Pro' : 'Free'} tone={isPro ? 'accent' : 'neutral'} />
      </Touchable>
      <Inline gap="none" style={styles.links}>
        <IconButton label="Activity" icon={History} onPress={() => openBesideTree('Activity')} />
        <IconButton label="Settings" icon={Settings} onPress={() => openBesideTree('Settings')} />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  footer: { marginVertical: -space.sm, marginRight: -space.md },
  licence: { minHeight: touchTarget, justifyContent: 'center', paddingHorizontal: space.sm },
  links: { marginLeft: 'auto' },
});
