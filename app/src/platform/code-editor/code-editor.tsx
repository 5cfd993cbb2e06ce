import type { TextDraft } from '@cloud-kv/core';
import { memo, useEffect, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice, space, Spinner, Stack, Text, typography, useTheme } from '../../ui';
import type EditorPage from './page/editor-page';
import type { PageSettings } from './page/protocol';

type Props = Omit<PageSettings, 'look'> & {
  /** The text lives here, on the app's side. The page is only a view of it. */
  draft: TextDraft;
  /** The page has changed `draft`. */
  onEdit: () => void;
  onFocusChange: (focused: boolean) => void;
  onReview: () => void;
};

/** A page that the system keeps killing, for its memory, is not started again unasked. */
const MOST_RESTARTS = 2;
const PREVIEW_CHARS = 1_500;

/** In a browser the page is a file of its own, so that start-up does not pay for it. */
const loadPage = () => import('./page/editor-page');

/** CodeMirror, in a web view on a phone and in place in a browser. It fills its parent. */
export const CodeEditor = memo(function CodeEditor({
  draft,
  onEdit,
  onFocusChange,
  onReview,
  ...settings
}: Props) {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const [page, setPage] = useState<{ default: typeof EditorPage } | null>(null);
  const [life, setLife] = useState({ starts: 0, restarts: 0, failed: false, ready: false });

  useEffect(() => {
    loadPage().then(setPage, () => setLife((last) => ({ ...last, failed: true })));
  }, [life.starts]);

  // A new web view each time: Android cannot use one again whose process has gone.
  function restart() {
    onFocusChange(false);
    setLife(({ starts, restarts }) => ({
      starts: starts + 1,
      restarts: restarts + 1,
      failed: restarts >= MOST_RESTARTS,
      ready: false,
    }));
  }

  if (life.failed) {
    const retry = () => setLife({ ...life, starts: life.starts + 1, restarts: 0, failed: false });
    return (
      <Stack padded>
        <Notice
          tone="danger"
          title="The editor stopped"
          action={{ label: 'Try again', onPress: retry }}
        >
          Your draft is kept, and can still be reviewed.
        </Notice>
      </Stack>
    );
  }

  return (
    <View style={styles.fill}>
      {page && (
        <page.default
          key={life.starts}
          {...settings}
          look={{
            theme,
            // Android's web view applies the system's text size by itself.
            scale: Platform.OS === 'ios' ? fontScale : 1,
            fontFamily: typography.mono.fontFamily,
          }}
          readPiece={(index) => Promise.resolve(draft.pieces()[index] ?? null)}
          sendChanges={(revision, length, changes) => {
            const fits = revision === settings.revision && length === draft.length();
            if (fits) {
              draft.apply(changes);
              onEdit();
            }
            return Promise.resolve(fits);
          }}
          onReady={() => setLife((last) => ({ ...last, ready: true }))}
          onFocusChange={onFocusChange}
          onReview={onReview}
          dom={{
            style: styles.fill,
            // The page scrolls its own text, and the app's frame makes room for the keyboard.
            scrollEnabled: false,
            bounces: false,
            automaticallyAdjustContentInsets: false,
            contentInsetAdjustmentBehavior: 'never',
            hideKeyboardAccessoryView: true,
            onContentProcessDidTerminate: restart,
            onRenderProcessGone: restart,
          }}
        />
      )}
      {!life.ready && (
        // A web view takes a moment to start, and the value can be read meanwhile.
        <View style={[styles.preview, { backgroundColor: theme.page }]}>
          <Text variant="mono" color="muted" aria-hidden>
            {draft.pieces()[0]?.slice(0, PREVIEW_CHARS)}
          </Text>
          <View style={styles.spinner}>
            <Spinner />
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  preview: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    paddingTop: space.sm,
    paddingLeft: 46,
  },
  spinner: { position: 'absolute', top: space.md, right: space.lg },
});
