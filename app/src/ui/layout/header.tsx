import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { StoredText } from '../text/stored-text';
import { Text } from '../text/text';
import { shortened, visibleText } from '../text/visible-text';
import { space } from '../theme/tokens';
import { WayBackContext } from './place-in-stack';

export type HeaderProps = {
  title: string;
  /** The title is a name that the user stored. */
  storedTitle?: boolean;
  subtitle?: string | ReactElement;
  actions?: ReactNode;
};

const waysBack = {
  back: { label: 'Back', icon: ChevronLeft, size: 26 },
  close: { label: 'Close', icon: X, size: 22 },
};

/** A stored title wraps. Past about two lines of a phone, it loses its middle. */
export const LONGEST_TITLE = 48;

// Like the platforms' own bars, the header grows less than the content does.
const maxFontScale = 1.4;

export function Header({ title, storedTitle, subtitle, actions }: HeaderProps) {
  const wayBack = useContext(WayBackContext);
  const heading = { role: 'heading', maxFontSizeMultiplier: maxFontScale } as const;

  return (
    <View style={styles.header}>
      {wayBack && <IconButton {...waysBack[wayBack.kind]} onPress={wayBack.onPress} />}
      <View style={[styles.titles, !wayBack && styles.inset]}>
        {storedTitle ? (
          <StoredText
            {...heading}
            aria-label={visibleText(title)}
            text={shortened(title, LONGEST_TITLE)}
            wrap
            style={[styles.storedTitle, title.length > LONGEST_TITLE / 2 && styles.longTitle]}
          />
        ) : (
          <Text {...heading} variant={wayBack || subtitle ? 'heading' : 'title'} numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle && typeof subtitle === 'string' ? (
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle || null
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  titles: { flex: 1, paddingRight: space.xs, paddingVertical: space.xs },
  inset: { paddingLeft: space.md },
  storedTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  longTitle: { fontSize: 13, lineHeight: 17 },
});
