import { useWindowDimensions, View } from 'react-native';
import { tryDemo } from '../../state/demo';
import {
  Button,
  hairline,
  Inline,
  makeStyles,
  Notice,
  Screen,
  space,
  Stack,
  Text,
  useLayout,
} from '../../ui';
import { DamagedStorageNotice } from './access-notice';
import { AppMark } from './app-mark';
import { Promises } from './promises';
import { ReviewPicture } from './review-picture';
import { SignInOptions } from './sign-in-options';
import { useAttempt } from './use-attempt';

/** In a shorter window the picture would push the buttons out of sight. */
const HEIGHT_FOR_PICTURE = 800;

export function WelcomeScreen() {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const hasSidePanel = useLayout() === 'three-panes';
  const demo = useAttempt();

  return (
    <View style={styles.halves}>
      <Screen>
        <View style={styles.column}>
          <Inline gap="md">
            <AppMark size={44} />
            <Text role="heading" variant="heading" style={styles.name}>
              Cloud Key Value Editor
            </Text>
          </Inline>

          <Stack gap="sm">
            <Text variant="display">See the change before you make it.</Text>
            <Text color="muted">
              Browse and edit Cloudflare Workers KV across all your accounts, wherever you are.
            </Text>
          </Stack>
          {!hasSidePanel && height / fontScale >= HEIGHT_FOR_PICTURE && <ReviewPicture />}

          <Stack gap="sm">
            <DamagedStorageNotice />
            <SignInOptions />
            {demo.failure && <Notice tone="danger">{demo.failure}</Notice>}
            <Button
              label="Try the demo"
              variant="plain"
              busy={demo.busy}
              onPress={() => demo.attempt(tryDemo)}
            />
            <Text variant="caption" color="muted" centered>
              No app account, and no tracking.
            </Text>
          </Stack>
        </View>
      </Screen>

      {hasSidePanel && (
        <View style={styles.sidePanel}>
          <View style={styles.column}>
            <ReviewPicture />
            <Promises />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  halves: { flex: 1, flexDirection: 'row' },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    marginHorizontal: 'auto',
    justifyContent: 'center',
    gap: space.xl,
  },
  sidePanel: {
    flex: 1,
    backgroundColor: theme.raised,
    borderLeftWidth: hairline,
    borderColor: theme.border,
  },
  name: { flex: 1 },
}));
