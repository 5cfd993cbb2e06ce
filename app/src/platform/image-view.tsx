import { encodeBase64, imageSize, isTooLargeToDecode } from '@cloud-kv/core';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, formatCount, makeStyles, radius, space, Text } from '../ui';

type Props = { bytes: Uint8Array; mimeType: string; label: string };

/** An image drawn from bytes in memory, if its header promises a bearable size. No cache sees it. */
export function ImageView({ bytes, mimeType, label }: Props) {
  const styles = useStyles();
  const size = useMemo(() => imageSize(bytes), [bytes]);
  const [undecodable, setUndecodable] = useState<Uint8Array>();

  if (!size || undecodable === bytes) {
    return (
      <EmptyState
        icon={ImageOff}
        title="This image cannot be shown"
        message="It starts like an image, but the rest is damaged or cut off. Its bytes are unchanged."
      />
    );
  }

  const pixels = `${formatCount(size.width)} × ${formatCount(size.height)} pixels`;
  if (isTooLargeToDecode(size)) {
    return (
      <EmptyState
        icon={ImageOff}
        title={pixels}
        message="This image is too large to draw: it could take all of the app's memory. Its bytes are unchanged."
      />
    );
  }

  return (
    <View style={styles.frame}>
      <Picture
        bytes={bytes}
        mimeType={mimeType}
        label={label}
        onError={() => setUndecodable(bytes)}
      />
      <Text variant="caption" color="muted" centered tabular>
        {pixels}
      </Text>
    </View>
  );
}

function Picture({ bytes, mimeType, label, onError }: Props & { onError: () => void }) {
  const styles = useStyles();
  const uri = useMemo(() => `data:${mimeType};base64,${encodeBase64(bytes)}`, [bytes, mimeType]);
  return (
    <Image
      source={{ uri }}
      alt={label}
      accessible
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit="scale-down"
      onError={onError}
      style={styles.image}
    />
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
