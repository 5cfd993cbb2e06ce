export { Button, type Action } from './controls/button';
export { CheckMark } from './controls/check-mark';
export { Checkbox } from './controls/checkbox';
export { Chip } from './controls/chip';
export { IconButton } from './controls/icon-button';
export { rowProps, useKeyboard, type Point } from './controls/keyboard';
export { Segmented } from './controls/segmented';
export { SwitchMark } from './controls/switch-mark';
export { SwitchRow } from './controls/switch-row';
export { TapShield } from './controls/tap-shield';
export { Touchable } from './controls/touchable';
export { Badge } from './feedback/badge';
export { Banner } from './feedback/banner';
export { ErrorBoundary } from './feedback/error-boundary';
export { Notice } from './feedback/notice';
export { ProgressBar } from './feedback/progress-bar';
export { Spinner } from './feedback/spinner';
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
export { Divider } from './layout/divider';
export { Fact } from './layout/fact';
export { OnTopContext } from './layout/footer-heights';
export { LONGEST_TITLE } from './layout/header';
export { List, type ListHandle } from './layout/list';
export { Row } from './layout/row';
export { SafeFrame } from './layout/safe-frame';
export { FooterBesideContext, Screen } from './layout/screen';
export { Section } from './layout/section';
export { Inline, Stack } from './layout/stack';
export { useFocusedFieldInView } from './layout/use-focused-field-in-view';
export { FrameOnlyContext, useInSlices } from './layout/use-in-slices';
export { useIsKeyboardOpen } from './layout/use-is-cramped';
export { WayBackContext } from './layout/way-back';
export { askToConfirm, ConfirmationHost } from './overlays/confirmation';
export { Cover, LockedContext } from './overlays/cover';
export { ContextMenu, Menu, MenuButton, type MenuItem } from './overlays/menu';
export { Sheet } from './overlays/sheet';
export { dismissToast, showToast, ToastHost } from './overlays/toast';
export { Icon, type Glyph } from './text/icon';
export { shortened } from './text/shortened';
export { StoredText } from './text/stored-text';
export { Span, Text } from './text/text';
export { visibleText } from './text/visible-text';
export { makeStyles } from './theme/make-styles';
export { ThemeProvider } from './theme/theme-provider';
export type { Tone } from './theme/themes';
export { hairline, radius, readableWidth, space, touchTarget, typography } from './theme/tokens';
export { useIsSideways, useLayout } from './theme/use-layout';
export { useTheme } from './theme/use-theme';
