import { encodeBase64 } from '@cloud-kv/core';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, formatCount, makeStyles, radius, space, Text } from '../ui';

type Props = { bytes: Uint8Array; mimeType: string; label: string };
type Outcome = { uri: string; size: { width: number; height: number } | 'broken' };

/** An image drawn from bytes in memory. No cache sees it. */
export function ImageView({ bytes, mimeType, label }: Props) {
  const styles = useStyles();
  const uri = useMemo(() => `data:${mimeType};base64,${encodeBase64(bytes)}`, [bytes, mimeType]);
  const [outcome, setOutcome] = useState<Outcome>();
  const size = outcome?.uri === uri ? outcome.size : undefined;

  if (size === 'broken') {
    return (
      <EmptyState
        icon={ImageOff}
        title="This image cannot be shown"
        message="It starts like an image, but the rest is damaged or cut off. Its bytes are unchanged."
      />
    );
  }

  return (
    <View style={styles.frame}>
      <Image
        source={{ uri }}
        alt={label}
        accessible
        accessibilityLabel={label}
        cachePolicy="none"
        contentFit="scale-down"
        onLoad={({ source }) => setOutcome({ uri, size: source })}
        onError={() => setOutcome({ uri, size: 'broken' })}
        style={styles.image}
      />
      <Text variant="caption" color="muted" centered tabular>
        {size ? `${formatCount(size.width)} × ${formatCount(size.height)} pixels` : ' '}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  frame: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: theme.raised,
  },
  image: { width: '100%', height: 260 },
}));
