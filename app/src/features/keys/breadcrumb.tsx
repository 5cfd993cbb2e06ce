import { segmentLabel } from '@cloud-kv/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  formatQuantity,
  Icon,
  radius,
  space,
  StoredText,
  Text,
  Touchable,
  touchTarget,
  visibleText,
} from '../../ui';

/** A deeper path starts with one crumb for all the levels above these. */
const MOST_CRUMBS = 8;

type Props = { path: readonly string[]; onOpen: (segments: string[]) => void };

export function Breadcrumb({ path, onOpen }: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const left = Math.max(0, path.length - MOST_CRUMBS);
  return (
    <View role="navigation" aria-label="Breadcrumb" style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.crumbs}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        <Touchable role="link" label="All keys" style={styles.crumb} onPress={() => onOpen([])}>
          <Text variant="label" color="accent">
            All keys
          </Text>
        </Touchable>
        {left > 0 && (
          <>
            <Icon icon={ChevronRight} size={14} />
            <Touchable
              role="link"
              label={`${formatQuantity(left, 'level')} above`}
              style={styles.crumb}
              onPress={() => onOpen(path.slice(0, left))}
            >
              <Text variant="label" color="accent">
                …
              </Text>
            </Touchable>
          </>
        )}
        {path.slice(left).map((segment, at) => {
          const depth = left + at;
          const current = depth === path.length - 1;
          return (
            <Fragment key={depth}>
              <Icon icon={ChevronRight} size={14} />
              <Touchable
                role="link"
                label={visibleText(segmentLabel(segment))}
                aria-current={current}
                style={styles.crumb}
                onPress={() => onOpen(path.slice(0, depth + 1))}
              >
                <StoredText text={segmentLabel(segment)} color={current ? 'text' : 'accent'} />
              </Touchable>
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the margins, so that the words line up with the rows and the bar stays slim.
  bar: { marginHorizontal: -space.sm, marginTop: -space.xs, marginBottom: -space.sm },
  crumbs: { alignItems: 'center' },
  crumb: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: 220,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
