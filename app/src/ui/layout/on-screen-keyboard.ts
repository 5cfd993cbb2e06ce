// Making room for the keyboard.

import { useRef, useSyncExternalStore, type RefObject } from 'react';
import {
  Keyboard,
  Platform,
  TextInput,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { space } from '../theme/tokens';
import { useIsSideways } from '../theme/use-layout';

function onKeyboardChange(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const useIsKeyboardOpen = () =>
  useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());

/** True while the keyboard is open on a phone held sideways, where it leaves about three rows. */
export function useIsCramped(): boolean {
  const isShort = useIsSideways();
  return useSyncExternalStore(onKeyboardChange, () => isShort && Keyboard.isVisible());
}

/** Room for the error and counter under a field. */
const margin = space.xxl;

/**
 * Props for a scroll view that the keyboard shrinks. Android and browsers bring the focused field
 * back into view by themselves; iOS does not do so for a multiline one.
 */
export function useFocusedFieldInView(): ScrollViewProps & {
  ref: RefObject<ScrollViewInstance | null>;
} {
  const ref = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  if (Platform.OS !== 'ios') return { ref };

  const handlers: ScrollViewProps = {
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      const content = ref.current?.getInnerViewRef();
      const visibleHeight = nativeEvent.layout.height;
      if (!content) return;
      // This reports nothing for a field of another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + margin - visibleHeight);
          if (y > offset.current) ref.current?.scrollTo({ y });
        },
      );
    },
  };
  return { ref, ...handlers };
}
