import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { shortcutProps } from '../controls/keyboard';
import { Icon, type Glyph } from '../text/icon';
import { radius, space, touchTarget, typography } from '../theme/tokens';
import { makeStyles, useTheme } from '../theme/use-theme';
import { singleLine, verbatimInput } from './input-props';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  placeholder?: string;
  icon?: Glyph;
  autoFocus?: boolean;
  shortcut?: 'filter' | 'go-to';
};

export function SearchField({
  label,
  placeholder = label,
  icon = Search,
  shortcut = 'filter',
  onSubmit,
  ...input
}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const empty = input.value === '';

  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon icon={icon} size={18} />
      <TextInput
        {...verbatimInput()}
        {...shortcutProps(shortcut)}
        {...input}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={theme.muted}
        enterKeyHint="search"
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[empty ? typography.body : typography.mono, singleLine, styles.input]}
      />
      {!empty && (
        <IconButton
          label="Clear"
          icon={X}
          color="muted"
          size={18}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: theme.raised,
  },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: theme.accent,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.sm,
    color: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
