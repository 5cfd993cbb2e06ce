import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useDeferredValue, useRef, useState } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import type { Action } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import type { Point } from '../controls/keyboard';
import { Badge } from '../feedback/badge';
import type { HeaderProps } from '../layout/header';
import { Row } from '../layout/row';
import type { Glyph } from '../text/icon';
import { StoredText } from '../text/stored-text';
import { visibleText } from '../text/visible-text';
import { space } from '../theme/tokens';
import { Overlay } from './overlay';
import { Sheet } from './sheet';

export type MenuItem = Action & {
  icon?: Glyph;
  description?: string;
  badge?: string;
  destructive?: boolean;
  disabled?: boolean;
};

type Props = {
  title: string;
  storedTitle?: boolean;
  subtitle?: HeaderProps['subtitle'];
  items: readonly MenuItem[];
  visible: boolean;
  onClose: () => void;
};

type RowsProps = { items: readonly MenuItem[]; onChoose: (item: MenuItem) => void };

function MenuRows({ items, onChoose }: RowsProps) {
  return items.map((item, index) => (
    <Row
      key={item.label}
      title={item.label}
      label={item.label}
      subtitle={item.description}
      icon={item.icon}
      tone={item.destructive ? 'danger' : undefined}
      trailing={item.badge && <Badge label={item.badge} tone="accent" />}
      undivided={index === items.length - 1}
      disabled={item.disabled}
      onPress={() => onChoose(item)}
    />
  ));
}

export function Menu({ items, ...sheet }: Props) {
  const chosen = useRef<MenuItem>(null);
  const isDrawn = useDeferredValue(sheet.visible);

  function runChosen() {
    const item = chosen.current;
    chosen.current = null;
    item?.onPress();
  }

  function choose(item: MenuItem) {
    chosen.current = item;
    sheet.onClose();
    // iOS refuses to present a picker or another sheet until this one has gone.
    if (Platform.OS !== 'ios') runChosen();
  }

  return (
    <Sheet {...sheet} visible={isDrawn && sheet.visible} body="rows" onDismiss={runChosen}>
      <MenuRows items={items} onChoose={choose} />
    </Sheet>
  );
}

type ContextProps = Pick<Props, 'title' | 'items' | 'onClose'> & { at: Point };

/** A menu at the pointer. Its title is the stored name of what was clicked. */
export function ContextMenu({ title, items, at, onClose }: ContextProps) {
  function choose(item: MenuItem) {
    onClose();
    item.onPress();
  }

  return (
    <Overlay label={visibleText(title)} visible onClose={onClose} placement={at}>
      <View style={styles.contextTitle}>
        <StoredText text={title} variant="monoSmall" color="muted" />
      </View>
      <ScrollView>
        <MenuRows items={items} onChoose={choose} />
      </ScrollView>
    </Overlay>
  );
}

type ButtonProps = Partial<Pick<Props, 'title' | 'storedTitle' | 'subtitle'>> & {
  label: string;
  items: readonly MenuItem[];
  icon?: Glyph;
  disabled?: boolean;
};

export function MenuButton({
  label,
  title = label,
  icon = Ellipsis,
  disabled,
  ...menu
}: ButtonProps) {
  const [visible, setVisible] = useState(false);

  function open() {
    // A sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    setVisible(true);
  }

  return (
    <>
      <IconButton label={label} icon={icon} disabled={disabled} onPress={open} />
      <Menu {...menu} title={title} visible={visible} onClose={() => setVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  contextTitle: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
