import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { hairline, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { Body, type BodyKind } from './body';
import { Footer } from './footer';
import { Header, type HeaderProps } from './header';
import { useIsCramped } from './on-screen-keyboard';

type Props = Partial<HeaderProps> & {
  /** Stays under the header while the body scrolls. */
  pinned?: ReactNode;
  body?: BodyKind;
  /** The main action, within reach of a thumb and above the keyboard. */
  footer?: ReactNode;
  /** The footer is as wide as a body of full-width rows, and not as a form. */
  wideFooter?: boolean;
  children?: ReactNode;
};

/** Puts the footers of the screens inside it beside their bodies. */
export const FooterBesideContext = createContext(false);

export function Screen({
  title,
  pinned,
  body = 'padded',
  footer,
  wideFooter,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const cramped = useIsCramped();
  const isBeside = useContext(FooterBesideContext);
  return (
    <View style={styles.screen}>
      {title !== undefined && (
        <View style={styles.top}>
          {/* Flattened until it clips, it would then detach its children and close their sheets. */}
          <View collapsable={false} style={cramped && styles.folded}>
            <Header title={title} {...header} />
          </View>
          {pinned && <View style={styles.pinned}>{pinned}</View>}
        </View>
      )}
      <View collapsable={false} style={[styles.rest, isBeside && styles.sideBySide]}>
        <Body kind={body}>{children}</Body>
        {footer && (
          <Footer isBeside={isBeside} isWide={wideFooter}>
            {footer}
          </Footer>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  rest: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  top: { borderBottomWidth: hairline, borderColor: theme.border },
  // Folded rather than removed: a sheet that one of its actions opened may hold the keyboard.
  folded: { height: space.xs, overflow: 'hidden' },
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
