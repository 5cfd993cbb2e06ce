import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { readableWidth, space, Stack, useFocusedFieldInView, useIsKeyboardOpen } from '../../ui';

/** The scrolling of the key form, which the code editor takes over while the user types in it. */
export function useFormScroll() {
  const { ref, onLayout, ...inView } = useFocusedFieldInView();
  const [height, setHeight] = useState(0);
  const [heldAt, holdAt] = useState<number | null>(null);
  const isHeld = useIsKeyboardOpen() && heldAt !== null;

  useEffect(() => {
    if (isHeld) ref.current?.scrollTo({ y: heldAt, animated: false });
  }, [ref, isHeld, heldAt, height]);

  return {
    /** How much of the form is in sight. */
    height,
    isHeld,
    /** Keeps this place at the top for as long as the keyboard is open. */
    holdAt,
    scrollTo: (y: number) => ref.current?.scrollTo({ y }),
    props: {
      ...inView,
      ref,
      scrollEnabled: !isHeld,
      onLayout(event) {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      },
    } satisfies ComponentProps<typeof ScrollView>,
  };
}

export type FormScroll = ReturnType<typeof useFormScroll>;

/** Unlike a padded body, it lets a child run from edge to edge and take the free height. */
export function ScrollingForm({ scroll, children }: { scroll: FormScroll; children: ReactNode }) {
  return (
    <ScrollView
      {...scroll.props}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** Ordinary fields, within the form's margins. */
export function Fields({ wide, children }: { wide?: boolean; children: ReactNode }) {
  return (
    <Stack gap={wide ? 'none' : 'lg'} style={wide ? styles.wide : styles.fields}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  scroll: { outlineOffset: -2 },
  content: { flexGrow: 1, paddingBottom: space.lg },
  fields: {
    width: '100%',
    maxWidth: readableWidth,
    alignSelf: 'center',
    padding: space.lg,
    paddingBottom: 0,
  },
  wide: { paddingLeft: space.lg, paddingRight: space.xs },
});
