import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/text';
import { hairline, space, touchTarget } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { PaddedContext, useRowInset } from './row-inset';

type Props = {
  title: string | ReactElement;
  action?: ReactNode;
  footer?: string;
  children?: ReactNode;
};

/** A titled group of full-width rows. Without children it is a heading inside a `List`. */
export function Section({ title, action, footer, children }: Props) {
  const styles = useStyles();
  return (
    <View style={useRowInset()}>
      <View style={styles.heading}>
        {typeof title === 'string' ? (
          <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.title}>
            {title}
          </Text>
        ) : (
          <View accessible role="heading" aria-level={2} style={styles.title}>
            {title}
          </View>
        )}
        {action}
      </View>
      <PaddedContext value={false}>{children}</PaddedContext>
      {footer && (
        <Text variant="caption" color="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: touchTarget,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: hairline,
    borderColor: theme.border,
  },
  title: { flex: 1, paddingVertical: space.sm },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
