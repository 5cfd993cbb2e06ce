export { Button, type Action } from './controls/button';
export { Checkbox, CheckMark } from './controls/checkbox';
export { Chip } from './controls/chip';
export { IconButton } from './controls/icon-button';
export { rowProps, useKeyboard, type Point } from './controls/keyboard';
export { Segmented } from './controls/segmented';
export { SwitchMark } from './controls/switch-mark';
export { SwitchRow } from './controls/switch-row';
export { TapShield } from './controls/tap-shield';
export { Touchable } from './controls/touchable';
export { WayNote, Ways } from './controls/ways';
export { Badge } from './feedback/badge';
export { Banner } from './feedback/banner';
export { ErrorBoundary } from './feedback/error-boundary';
export { Notice } from './feedback/notice';
export { ProgressBar, Spinner } from './feedback/progress';
export { EmptyState, ErrorState, LoadingState } from './feedback/states';
export { useAnnouncement } from './feedback/use-announcement';
export { FieldFrame } from './fields/field-frame';
export { FormField } from './fields/form-field';
export { SearchField } from './fields/search-field';
export { TextField } from './fields/text-field';
export { formatBytes, formatCount, formatQuantity } from './format/numbers';
export {
  formatDateTime,
  formatDuration,
  formatMoment,
  formatRelative,
  formatTime,
} from './format/time';
export { useNow } from './format/use-now';
export { Fact } from './layout/fact';
export { LONGEST_TITLE } from './layout/header';
export { List, type ListHandle } from './layout/list';
export { useFocusedFieldInView, useIsKeyboardOpen } from './layout/on-screen-keyboard';
export { OnTopContext, WayBackContext } from './layout/place-in-stack';
export { Row } from './layout/row';
export { SafeFrame } from './layout/safe-frame';
export { FooterBesideContext, Screen } from './layout/screen';
export { Section } from './layout/section';
export { Divider, Inline, Stack } from './layout/stack';
export { askToConfirm, ConfirmationHost } from './overlays/confirmation';
export { Cover, LockedContext } from './overlays/cover';
export { ContextMenu, Menu, MenuButton, type MenuItem } from './overlays/menu';
export { Sheet } from './overlays/sheet';
export { dismissToast, showToast, ToastHost } from './overlays/toast';
export { Icon, type Glyph } from './text/icon';
export { StoredText } from './text/stored-text';
export { Span, Text } from './text/text';
export { shortened, visibleText } from './text/visible-text';
export type { Tone } from './theme/themes';
export { hairline, radius, readableWidth, space, touchTarget, typography } from './theme/tokens';
export { useIsSideways, useLayout } from './theme/use-layout';
export { makeStyles, ThemeProvider, useTheme } from './theme/use-theme';
