import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { CodeEditor } from '../../platform/code-editor/code-editor';
import {
  hairline,
  Icon,
  makeStyles,
  space,
  Text,
  Touchable,
  touchTarget,
  typography,
} from '../../ui';
import type { FormScroll } from './form-scroll';
import type { TextEdit } from './text-edit';
import { linesIn } from './text-form';

/** The editor's bar, its row of keys and a message, and the margins of the text. */
const BARS_HEIGHT = 3 * touchTarget + space.lg;
const LEAST_HEIGHT = 200;
const MORE_LINES_THAN_FIT = 100;

type Props = { edit: TextEdit; scroll: FormScroll; onReview: () => void };

/**
 * The code editor as a block of the form. It takes the room that the other fields leave, the screen
 * for a long text, and all that the keyboard leaves while the user types.
 */
export function CodeValue({ edit, scroll, onReview }: Props) {
  const styles = useStyles();
  const { isBusy, revision, expectsJson } = useSnapshot(edit.state);
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [box, setBox] = useState({ y: 0, height: 0 });
  const layers = edit.opened.wrappings.map(({ decoder }) => decoder.label);

  // A new function would send every prop across the bridge again.
  const latestReview = useRef(onReview);
  useEffect(() => void (latestReview.current = onReview));
  const review = useCallback(() => latestReview.current(), []);

  const { holdAt } = scroll;
  useEffect(() => {
    if (!isFocused) return;
    holdAt(box.y);
    return () => holdAt(null);
  }, [holdAt, isFocused, box.y]);

  const lines = linesIn(edit.draft.pieces()[0] ?? '', MORE_LINES_THAN_FIT);
  const wanted = lines * typography.mono.lineHeight * fontScale + BARS_HEIGHT;
  const room = Math.max(LEAST_HEIGHT, scroll.height - box.y - touchTarget);

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
        style={[
          styles.frame,
          scroll.isHeld
            ? { height: scroll.height }
            : { flexGrow: 1, minHeight: Math.max(LEAST_HEIGHT, Math.min(wanted, room)) },
        ]}
      >
        <CodeEditor
          label="Value"
          draft={edit.draft}
          revision={revision}
          readOnly={isBusy}
          expectsJson={expectsJson}
          wasJson={edit.opened.isJson}
          note={layers.length > 0 ? `Saved as ${layers.join(' of ')}` : ''}
          onEdit={edit.noteEdit}
          onFocusChange={setIsFocused}
          onReview={review}
        />
      </View>
      {wanted >= room && (
        // The text keeps every swipe to itself, so this is the handle on the rest of the form.
        <Touchable
          label="Expiration and metadata"
          onPress={() => scroll.scrollTo(box.y + box.height)}
          style={styles.more}
        >
          <Text variant="label" color="muted">
            Expiration and metadata
          </Text>
          <Icon icon={ChevronDown} color="muted" size={18} />
        </Touchable>
      )}
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  frame: { borderTopWidth: hairline, borderBottomWidth: hairline, borderColor: theme.border },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: touchTarget,
    paddingHorizontal: space.lg,
  },
}));
