import { View } from 'react-native';
import {
  Badge,
  Inline,
  makeStyles,
  radius,
  space,
  Span,
  Text,
  useTheme,
  type Tone,
} from '../../ui';

const LINES: { sign?: string; text: string; tone?: Tone }[] = [
  { text: '"enabled": true,' },
  { sign: '−', text: '"rollout": 100,', tone: 'danger' },
  { sign: '+', text: '"rollout": 5,', tone: 'success' },
  { text: '"regions": ["eu", "us"]' },
];

// It is a picture: large text should leave the room to the words and buttons around it.
const fixed = { allowFontScaling: false, numberOfLines: 1 };

/** A plan review in miniature. */
export function ReviewPicture() {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View accessible role="img" aria-label="A change to one key, shown as a diff before it is sent">
      <View style={styles.card}>
        <Inline style={styles.bar}>
          <Text {...fixed} variant="mono" style={styles.name}>
            <Span color="muted">flags:checkout:</Span>v2
          </Text>
          <Badge label="~ Overwrite" tone="warning" />
        </Inline>
        <View style={styles.diff}>
          {LINES.map(({ sign = '\u00a0', text, tone }) => (
            <Text
              {...fixed}
              key={text}
              variant="mono"
              color={tone ?? 'muted'}
              style={[styles.line, tone && { backgroundColor: tones[tone].tint }]}
            >
              {`${sign}\u00a0${text}`}
            </Text>
          ))}
        </View>
        <Text {...fixed} variant="caption" color="muted" style={styles.bar}>
          Expiration and metadata are kept
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.page,
    overflow: 'hidden',
  },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  name: { flex: 1 },
  diff: {
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.border,
  },
  line: { paddingHorizontal: space.md, paddingVertical: 2 },
}));
