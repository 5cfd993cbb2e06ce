import { fitsInPath, glanceAt, type Glance, type KeyName, type Namespace } from '@cloud-kv/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { openPlace } from '../../navigation';
import { onForegroundChange } from '../../platform/device-status';
import { useOpenKey, type OpenKey } from '../../state/open-key';
import {
  formatBytes,
  formatQuantity,
  hairline,
  makeStyles,
  Row,
  Spinner,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { DOUBTS } from '../freshness';
import { reviewFlip } from '../plan';
import { TYPE_NAMES } from '../values';
import { FlagSwitch, LARGE_VALUE, MASK, RevealButton } from './value-controls';

/** The rest of a value's flags are in its Tree tab. */
const FIELDS_SHOWN = 6;
/** A value of up to this many characters is set large. */
const SHORT_VALUE = 24;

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
  const isWritable = fitsInPath(namespace, name);
  const glance = useMemo(() => {
    const seen = found && glanceAt(name, found.value);
    return seen && !isWritable ? { ...seen, flag: null, fields: [] } : seen;
  }, [name, found, isWritable]);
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
        <RevealButton name={title} isMasked={isMasked} onPress={() => setIsRevealed(isMasked)} />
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
                style={value.length <= SHORT_VALUE && LARGE_VALUE}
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

const useStyles = makeStyles((theme) => ({
  pin: { borderBottomWidth: hairline, borderColor: theme.border },
  path: { flex: 1 },
}));
