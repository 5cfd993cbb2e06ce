import Braces from 'lucide-react-native/icons/braces';
import { useWindowDimensions, View } from 'react-native';
import { enterDemo } from '../../state/session';
import {
  Button,
  Icon,
  Inline,
  makeStyles,
  Notice,
  radius,
  Screen,
  space,
  Stack,
  Text,
} from '../../ui';
import { DamagedStorageNotice } from './damaged-storage-notice';
import { ReviewPicture } from './review-picture';
import { SignInOptions } from './sign-in-options';
import { useAttempt } from './use-attempt';

/** In a shorter window the picture would push the buttons out of sight. */
const HEIGHT_FOR_PICTURE = 720;

export function WelcomeScreen() {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const demo = useAttempt();

  return (
    <Screen>
      <View style={styles.page}>
        <Inline gap="md">
          <View style={styles.mark}>
            <Icon icon={Braces} color="onAccent" />
          </View>
          <Text role="heading" variant="heading" style={styles.name}>
            Cloud Key Value Editor
          </Text>
        </Inline>

        <Stack gap="xl">
          <Stack gap="sm">
            <Text variant="display">See the change before you make it.</Text>
            <Text color="muted">
              Browse and edit Cloudflare Workers KV in all your accounts. Nothing changes until you
              confirm.
            </Text>
          </Stack>
          {height / fontScale >= HEIGHT_FOR_PICTURE && <ReviewPicture />}
        </Stack>

        <Stack gap="sm">
          <DamagedStorageNotice />
          <SignInOptions />
          {demo.failure && <Notice tone="danger">{demo.failure}</Notice>}
          <Button
            label="Try the demo"
            variant="plain"
            busy={demo.busy}
            onPress={() => demo.attempt(enterDemo)}
          />
          <Text variant="caption" color="muted" centered>
            No app account, no tracking. Never your password.
          </Text>
        </Stack>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((theme) => ({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    marginHorizontal: 'auto',
    justifyContent: 'center',
    gap: space.xl,
  },
  mark: { padding: space.sm, borderRadius: radius.md, backgroundColor: theme.accent },
  name: { flex: 1 },
}));
