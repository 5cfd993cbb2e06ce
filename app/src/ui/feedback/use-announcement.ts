import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say a message when it appears or changes, since iOS ignores `aria-live`. */
export function useAnnouncement(...sentences: ReactNode[]): void {
  const message = sentences.map(wordsOf).filter(Boolean).join('. ');
  useEffect(() => {
    if (Platform.OS !== 'ios' || !message) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}

function wordsOf(node: ReactNode): string {
  if (Array.isArray(node)) return node.map(wordsOf).join('');
  return typeof node === 'string' || typeof node === 'number' ? String(node) : '';
}
