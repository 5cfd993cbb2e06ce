import type { Environment, Namespace } from '@cloud-kv/core';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { useMarks, type Marks } from '../../state/namespace-marks';
import { Icon, Inline, shortened, Text, useTheme, visibleText, type Tone } from '../../ui';

export const ENVIRONMENT_LOOKS: Record<Environment, { name: string; tone: Tone }> = {
  production: { name: 'Production', tone: 'danger' },
  staging: { name: 'Staging', tone: 'warning' },
  development: { name: 'Development', tone: 'success' },
};

/** What the badge shows, for the accessible name of a row that holds one. */
export const describeMarks = ({ environment, locked }: Marks): string[] =>
  [environment && ENVIRONMENT_LOOKS[environment].name, locked && 'Locked'].flatMap(
    (word) => word || [],
  );

type Props = {
  namespace: Namespace;
  /** For one of many in a list, where solid red would drown the titles. */
  quiet?: boolean;
};

/** A namespace's label and its lock. It draws nothing for one that has neither. */
export function EnvironmentBadge({ namespace, quiet }: Props) {
  const { environment, locked } = useMarks()(namespace);
  const { tones } = useTheme();
  const look = environment && ENVIRONMENT_LOOKS[environment];
  const isSolid = environment === 'production' && !quiet;
  return (
    <>
      {look && (
        <View
          style={[styles.badge, { backgroundColor: tones[look.tone][isSolid ? 'ink' : 'tint'] }]}
        >
          <Text
            color={isSolid ? 'onAccent' : look.tone}
            maxFontSizeMultiplier={1.5}
            style={styles.name}
          >
            {look.name}
          </Text>
        </View>
      )}
      {locked && (
        <View accessible role="img" aria-label="Locked">
          <Icon icon={Lock} size={14} />
        </View>
      )}
    </>
  );
}

/** A title up to this long fits beside its label, so only the account's name can be cut. */
const SHORT_TITLE = 14;

/** A header's second line: the namespace's label, then words that give way to it. */
export function LabelledLine({ namespace, words }: { namespace: Namespace; words: string }) {
  const hasLongTitle = namespace.title.length > SHORT_TITLE && words !== namespace.account.name;
  return (
    <Inline style={styles.line}>
      <EnvironmentBadge namespace={namespace} />
      <Text
        variant="caption"
        color="muted"
        numberOfLines={hasLongTitle ? 2 : 1}
        maxFontSizeMultiplier={1.4}
        style={styles.words}
      >
        {words}
      </Text>
    </Inline>
  );
}

/**
 * Says which namespace a header or a heading is about, under its label. The title comes before the
 * account, which is often named after a long e-mail address.
 */
export function namespaceLabel(namespace: Namespace, ...more: string[]) {
  const parts = [shortened(visibleText(namespace.title), 40), namespace.account.name, ...more];
  return <LabelledLine namespace={namespace} words={parts.join(' · ')} />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: 4 },
  name: {
    fontSize: 10.5,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  line: { gap: 6 },
  words: { flexShrink: 1, minWidth: 0 },
});
