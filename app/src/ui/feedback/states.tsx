import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from '../controls/button';
import { Icon, type Glyph } from '../text/icon';
import { Text } from '../text/text';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { Spinner } from './progress';

type Words = { title: string; message?: string; action?: Action };

function State({
  picture,
  title,
  message,
  action,
  role,
}: Words & { picture: ReactNode; role?: 'alert' | 'status' }) {
  const styles = useStyles();
  return (
    <View role={role} style={styles.state}>
      <View style={styles.picture}>{picture}</View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {message && (
        <Text color="muted" centered style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} compact />
        </View>
      )}
    </View>
  );
}

export function EmptyState({ icon, ...words }: Words & { icon: Glyph }) {
  return <State {...words} picture={<Icon icon={icon} size={26} />} />;
}

export function LoadingState({ label, ...words }: Omit<Words, 'title'> & { label: string }) {
  return <State {...words} role="status" title={label} picture={<Spinner />} />;
}

type ErrorProps = { title?: string; message: string; onRetry?: () => void };

export function ErrorState({ title = 'Something went wrong', message, onRetry }: ErrorProps) {
  return (
    <State
      role="alert"
      title={title}
      message={message}
      picture={<Icon icon={CircleAlert} color="danger" size={26} />}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  picture: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: radius.lg,
    backgroundColor: theme.raised,
  },
  message: { maxWidth: 340, fontSize: 14, lineHeight: 20 },
  action: { marginTop: space.md },
}));
