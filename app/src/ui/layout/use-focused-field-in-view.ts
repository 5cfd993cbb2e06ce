import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { space } from '../theme/tokens';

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
