import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A little longer than the platforms allow between the two taps of a double tap. */
const SHIELD_MS = 400;

/**
 * Lies over its siblings for a moment after it is mounted, so that the second half of a double tap
 * cannot press a button that has only just taken another's place. Render it last.
 */
export function TapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  // A view that draws nothing would otherwise be left out of the native tree.
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
