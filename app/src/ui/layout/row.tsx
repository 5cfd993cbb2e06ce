import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../controls/checkbox';
import { rowProps, type Point } from '../controls/keyboard';
import { Touchable } from '../controls/touchable';
import { Icon, type Glyph } from '../text/icon';
import { Text } from '../text/text';
import type { Tone } from '../theme/themes';
import { hairline, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { useRowInset } from './row-inset';

type Named = { title: string; label?: string } | { title: ReactNode; label: string };

/** `mixed` is a group of which only some are ticked. A press then ticks them all. */
type Tick = {
  label: string;
  checked: boolean | 'mixed';
  disabled?: boolean;
  onChange: (checked: boolean) => void;
};

type Props = Named & {
  subtitle?: ReactNode;
  /** What a screen reader says after the name. */
  description?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** A short fact at the far end, such as a count. */
  value?: string;
  trailing?: ReactNode;
  /** A control of its own, placed beside the row's rather than inside it. */
  action?: ReactNode;
  chevron?: boolean;
  /** What it leads to is open in the next pane. */
  selected?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** A checkbox of its own, before a row that a press still opens. */
  tick?: Tick;
  expanded?: boolean;
  tone?: Tone;
  /** Gives its words more of the row, for long names in a narrow pane. */
  dense?: boolean;
  /** Leaves out the hairline below. */
  undivided?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** A right click, in a browser. */
  onMenu?: (at: Point) => void;
};

/** A full-width row, which a screen reader hears as one phrase. */
export function Row(props: Props) {
  const { title, subtitle, value, selected, checked, expanded, disabled, onPress, action } = props;
  const styles = useStyles();
  const inset = useRowInset();
  const content = [
    styles.content,
    props.tick && styles.afterTick,
    props.dense && [styles.dense, !!action && styles.beforeAction],
  ];
  const label =
    props.label ?? [title, subtitle, value].filter((part) => typeof part === 'string').join(', ');

  return (
    <View
      style={[styles.row, !props.undivided && styles.divided, inset, selected && styles.selected]}
    >
      {props.tick && <RowTick {...props.tick} />}
      {onPress ? (
        <Touchable
          {...rowProps(props.onMenu)}
          label={label}
          description={props.description}
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          aria-expanded={expanded}
          aria-current={selected}
          accessibilityState={{ selected }}
          disabled={disabled}
          onPress={onPress}
          onLongPress={props.onLongPress}
          style={[content, disabled && styles.disabled]}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={content}>
          <RowContent {...props} />
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

function RowTick({ label, checked, disabled, onChange }: Tick) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(checked !== true)}
      style={[styles.tick, disabled && styles.disabled]}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}

function RowContent(props: Props) {
  const { title, subtitle, icon, value, selected, checked, expanded, tone } = props;
  const styles = useStyles();
  return (
    <>
      {checked !== undefined && <CheckMark checked={checked} />}
      {props.leading}
      {icon && <Icon icon={icon} color={tone ?? (selected ? 'accent' : 'muted')} size={18} />}
      <View style={styles.words}>
        {typeof title === 'string' ? <Text color={tone}>{title}</Text> : title}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {value !== undefined && (
        <Text variant="caption" color="muted" tabular style={styles.value}>
          {value}
        </Text>
      )}
      {props.trailing}
      {(props.chevron || expanded !== undefined) && (
        <View style={styles.chevron}>
          <Icon icon={expanded ? ChevronDown : ChevronRight} size={16} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  // Large text moves an action below the words instead of squeezing them.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  divided: { borderBottomWidth: hairline, borderColor: theme.border },
  selected: { backgroundColor: theme.tones.accent.tint },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tick: { justifyContent: 'center', paddingLeft: space.lg, paddingRight: space.md },
  afterTick: { paddingLeft: 0 },
  dense: { paddingVertical: space.xs },
  beforeAction: { paddingRight: 0 },
  disabled: { opacity: 0.5 },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
  chevron: { marginHorizontal: -space.xs },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
}));
