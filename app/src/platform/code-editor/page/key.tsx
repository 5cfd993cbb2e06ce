import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef } from 'react';

type Props = {
  label: string;
  /** Drawn in place of the label. */
  icon?: LucideIcon;
  className?: string;
  disabled?: boolean;
  pressed?: boolean;
  /** Goes on while it is held, as a keyboard's keys do. */
  repeats?: boolean;
  onPress: () => void;
};

const REPEAT_AFTER_MS = 400;
const REPEAT_EVERY_MS = 60;

/** A button that leaves the focus where it is, so that the keyboard stays up. */
export function Key({ label, icon: Icon, disabled, pressed, repeats, className, onPress }: Props) {
  const hold = useRef({ timer: 0, repeated: false });
  const release = () => window.clearTimeout(hold.current.timer);
  useEffect(() => release, []);

  function repeat() {
    hold.current = { timer: window.setTimeout(repeat, REPEAT_EVERY_MS), repeated: true };
    onPress();
  }

  function press() {
    release();
    hold.current = {
      timer: repeats ? window.setTimeout(repeat, REPEAT_AFTER_MS) : 0,
      repeated: false,
    };
  }

  return (
    <button
      className={className}
      aria-label={label}
      aria-pressed={pressed}
      // A button that is really disabled takes the tap, and the focus with it.
      aria-disabled={disabled}
      onMouseDown={(event) => event.preventDefault()}
      onPointerDown={press}
      onPointerUp={release}
      onPointerLeave={release}
      onPointerCancel={release}
      onClick={() => {
        if (!disabled && !hold.current.repeated) onPress();
        hold.current.repeated = false;
      }}
    >
      {Icon ? <Icon size="1.25em" aria-hidden /> : <span>{label}</span>}
    </button>
  );
}
