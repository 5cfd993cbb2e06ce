import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../controls/icon-button';
import { Body, type BodyKind } from '../layout/body';
import { Footer } from '../layout/footer';
import { Header, type HeaderProps } from '../layout/header';
import { WayBackContext } from '../layout/place-in-stack';
import { Divider } from '../layout/stack';
import { useLayout } from '../theme/use-layout';
import { Overlay } from './overlay';

type Props = Omit<HeaderProps, 'actions'> & {
  visible: boolean;
  onClose: () => void;
  onDismiss?: () => void;
  body?: BodyKind;
  footer?: ReactNode;
  children: ReactNode;
};

/** A short task over the current screen: at the bottom on a phone, centred on a tablet. */
export function Sheet({
  visible,
  onClose,
  onDismiss,
  body = 'padded',
  footer,
  children,
  ...header
}: Props) {
  return (
    <Overlay
      label={header.title}
      visible={visible}
      onClose={onClose}
      onDismiss={onDismiss}
      placement={useLayout() === 'stack' ? 'bottom' : 'center'}
      style={body === 'fill' && { height: 640 }}
    >
      <WayBackContext value={null}>
        <Header
          {...header}
          actions={<IconButton label="Close" icon={X} color="muted" onPress={onClose} />}
        />
      </WayBackContext>
      <Divider />
      <Body kind={body}>{children}</Body>
      {footer && <Footer>{footer}</Footer>}
    </Overlay>
  );
}
