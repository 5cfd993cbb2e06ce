import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { enterDemo } from '../../state/session';
import { Button, Inline, Notice, Screen, space, Stack, Text } from '../../ui';
import { AppMark } from './app-mark';
import { DamagedStorageNotice } from './damaged-storage-notice';
import { ReviewPicture } from './review-picture';
import { SignInOptions } from './sign-in-options';
import { useAttempt } from './use-attempt';

/** In a shorter window the picture would push the buttons out of sight. */
const HEIGHT_FOR_PICTURE = 720;

export function WelcomeScreen() {
  const { height, fontScale } = useWindowDimensions();
  const demo = useAttempt();

  return (
    <Screen>
      <View style={styles.page}>
        <Inline gap="md">
          <AppMark size={44} />
          <Text role="heading" variant="heading" style={styles.name}>
            Cloud Key Value Editor
          </Text>
        </Inline>

        <Stack gap="xl">
          <Stack gap="sm">
            <Text variant="display">See the change before you make it.</Text>
            <Text color="muted">
              Browse and edit Cloudflare Workers KV across all your accounts, wherever you are.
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
            No app account, and no tracking.
          </Text>
        </Stack>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    marginHorizontal: 'auto',
    justifyContent: 'center',
    gap: space.xl,
  },
  name: { flex: 1 },
});
