import { glanceAt, type Flag, type Glance, type KeyName, type Namespace } from '@cloud-kv/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { openPlace } from '../../navigation';
import { onForegroundChange } from '../../platform/foreground';
import { useCanWrite } from '../../state/namespace-marks';
import { useOpenKey, type OpenKey } from '../../state/open-key';
import { useConnectionStatus } from '../../state/session';
import {
  formatBytes,
  formatQuantity,
  hairline,
  IconButton,
  makeStyles,
  Row,
  space,
  Spinner,
  StoredText,
  SwitchMark,
  Text,
  Touchable,
  touchTarget,
  visibleText,
} from '../../ui';
import { DOUBTS } from '../freshness';
import { reviewFlip } from '../plan';
import { TYPE_NAMES } from '../values';

/** The rest of a value's flags are in its Tree tab. */
const FIELDS_SHOWN = 6;
/** A value of up to this many characters is set large. */
const SHORT_VALUE = 24;
const MASK = '••••••••';

type Props = {
  namespace: Namespace;
  place: KeyName;
  /** They take the place of the row's own. */
  controls: ReactNode;
};

/** A pinned key with its value. A flag, whole or as a field, is a switch that opens its review. */
export function PinnedKey({ namespace, place, controls }: Props) {
  const styles = useStyles();
  const { name } = place;
  const key = useOpenKey(namespace, name, { byItself: true });
  const { shown, doubt, failure } = key;
  const found = shown?.kind === 'found' ? shown : null;
  const glance = useMemo(() => found && glanceAt(name, found.value), [name, found]);
  const [isRevealed, setIsRevealed] = useState(false);
  useEffect(() => onForegroundChange(() => setIsRevealed(false)), []);

  const isMasked = !!glance?.isSecret && !isRevealed;
  const fields = glance && !isMasked && !controls ? glance.fields : [];
  const value = isMasked ? MASK : fields.length > 0 || glance?.flag ? null : glance?.start;
  const note = describe(key, glance, fields.length);
  const trouble = failure ?? (doubt && DOUBTS[doubt].title);
  const title = visibleText(name);
  const flip = (text: string, isField: boolean) =>
    found && reviewFlip({ namespace, basis: found.record, text, isField });

  function ownControl() {
    if (!shown && !failure) return <Spinner />;
    if (glance?.isSecret) {
      return (
        <IconButton
          label={`${isMasked ? 'Show' : 'Mask'} the value of ${title}`}
          icon={isMasked ? Eye : EyeOff}
          size={18}
          onPress={() => setIsRevealed(isMasked)}
        />
      );
    }
    const flag = glance?.flag;
    if (!flag) return null;
    return (
      <FlagSwitch {...{ namespace, flag }} name={title} onFlip={() => flip(flag.opposite, false)} />
    );
  }

  const spoken = isMasked ? 'masked' : (glance?.flag?.word ?? (value && visibleText(value)));
  return (
    <View style={styles.pin}>
      <Row
        label={[`Pinned: ${title}`, spoken, note, trouble].filter(Boolean).join(', ')}
        title={
          <>
            <StoredText
              text={name}
              variant={value ? 'monoSmall' : 'mono'}
              color={value ? 'muted' : 'text'}
              wrap
              numberOfLines={2}
            />
            {!!value && (
              <StoredText
                text={value}
                wrap
                numberOfLines={2}
                style={value.length <= SHORT_VALUE && styles.value}
              />
            )}
          </>
        }
        value={note ?? undefined}
        subtitle={
          trouble && (
            <Text variant="caption" color={failure ? 'danger' : 'warning'}>
              {trouble}
            </Text>
          )
        }
        action={controls || ownControl()}
        undivided
        dense

        onPress={() => openPlace(place)}
      />
      {fields.slice(0, FIELDS_SHOWN).map((field, at) => (
        <FlagSwitch
          key={at}
          namespace={namespace}
          flag={field}
          name={`${title}: ${visibleText(field.path)}`}
          onFlip={() => flip(field.flipped(), true)}
        >
          <View style={styles.path}>
            <StoredText text={field.path} wrap numberOfLines={2} />
          </View>
        </FlagSwitch>
      ))}
    </View>
  );
}

/** What is said in place of a value, or of the part that has no room. */
function describe({ shown }: OpenKey, glance: Glance | null, fields: number): string | null {
  if (shown?.kind === 'missing') return 'No such key';
  if (shown?.kind === 'large') return 'Too large to show here';
  if (!shown || !glance) return null;
  if (fields > FIELDS_SHOWN) return `${FIELDS_SHOWN} of ${formatQuantity(fields, 'flag')}`;
  if (glance.start === '') return 'Empty';
  const { type, bytes } = shown.value;
  return glance.start === null ? `${TYPE_NAMES[type]}, ${formatBytes(bytes.length)}` : null;
}

type SwitchProps = {
  namespace: Namespace;
  flag: Flag;
  name: string;
  onFlip: () => void;
  /** What stands before the word, in a switch that has a row to itself. */
  children?: ReactNode;
};

function FlagSwitch({ namespace, flag, name, onFlip, children }: SwitchProps) {
  const styles = useStyles();
  const canWrite = useCanWrite(namespace);
  const { online } = useConnectionStatus();
  const style = [styles.flag, !!children && styles.field];
  const word = (
    <Text variant="mono" color={flag.on ? 'text' : 'muted'} style={styles.value}>
      {flag.word}
    </Text>
  );
  if (!canWrite) {
    return (
      <View accessible role="group" aria-label={`${name}, ${flag.word}`} style={style}>
        {children}
        {word}
      </View>
    );
  }
  return (
    <Touchable
      role="switch"
      label={name}
      aria-checked={flag.on}
      accessibilityHint={`Opens a review of setting it to ${flag.oppositeWord}`}
      disabled={!online}
      onPress={onFlip}
      style={style}
    >
      {children}
      {word}
      <View style={!online && styles.disabled}>
        <SwitchMark on={flag.on} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  pin: { borderBottomWidth: hairline, borderColor: theme.border },
  value: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
    minHeight: touchTarget,
    paddingHorizontal: space.md,
  },
  field: { paddingLeft: space.xxl, paddingRight: space.lg },
  path: { flex: 1 },
  disabled: { opacity: 0.4 },
}));
