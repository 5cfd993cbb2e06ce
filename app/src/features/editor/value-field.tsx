import { toKvError } from '@cloud-kv/core';
import FileUp from 'lucide-react-native/icons/file-up';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { pickFile, pickPhoto, type PickedFile } from '../../platform/pick-file';
import {
  Button,
  Checkbox,
  FieldFrame,
  Inline,
  MenuButton,
  Notice,
  Segmented,
  space,
  Spinner,
  Stack,
  StoredText,
  Text,
} from '../../ui';
import { ValueSummary } from '../values';
import { CodeValue } from './code-value';
import { Fields, type FormScroll } from './form-scroll';
import { PlainTextField } from './plain-text-field';
import type { TextEdit } from './text-edit';
import type { TextForm } from './text-form';
import { readValueFile, type ValueEdit } from './use-value-edit';

type Props = { value: ValueEdit; form: TextForm; scroll: FormScroll; onReview: () => void };

/** The value as text, decoded, as the binary that is stored, or as a file. */
export function ValueField({ value, form, scroll, onReview }: Props) {
  const { source, sources, edit, file } = value;
  const [failure, setFailure] = useState<string | null>(null);

  async function choose(pick: () => Promise<PickedFile | null>) {
    setFailure(null);
    try {
      const picked = await pick();
      if (picked) value.chooseFile(await readValueFile(picked));
    } catch (error) {
      setFailure(toKvError(error).message);
    }
  }

  const fileMenu = (
    <MenuButton
      label="Set from a file or photo"
      icon={Paperclip}
      items={[
        {
          label: 'Choose a file',
          description: 'Byte for byte',
          icon: FileUp,
          onPress: () => void choose(pickFile),
        },
        {
          label: 'Choose a photo',
          description: 'Without its location, and at most 4,096 pixels a side',
          icon: Image,
          onPress: () => void choose(pickPhoto),
        },
      ]}
    />
  );

  const above = [
    sources.length > 1 && (
      <Segmented
        key="source"
        label="Value source"
        options={sources}
        value={source}
        onChange={value.choose}
      />
    ),
    value.whyNotDecoded && (
      <Notice key="decoded" tone="warning" title="It cannot be edited decoded">
        {value.whyNotDecoded}
      </Notice>
    ),
    failure && (
      <Notice key="file" tone="danger" title="The file was not used">
        {failure}
      </Notice>
    ),
  ].filter(Boolean);

  if (edit && form.isCode) {
    return (
      <>
        <Fields wide>
          {above.length > 0 && (
            <Stack gap="sm" style={styles.aboveCode}>
              {above}
            </Stack>
          )}
          <CodeHeading edit={edit}>{fileMenu}</CodeHeading>
        </Fields>
        <CodeValue key={source} edit={edit} scroll={scroll} onReview={onReview} />
      </>
    );
  }

  const bytes = source === 'file' ? file?.value : source === 'kept' && value.stored;
  return (
    <Fields>
      {above}
      {edit ? (
        <PlainTextField
          key={source}
          edit={edit}
          onGrowth={form.noteGrowth}
          accessory={
            <>
              <LayoutButtons edit={edit} />
              {fileMenu}
            </>
          }
        />
      ) : bytes ? (
        <FieldFrame label="Value" accessory={fileMenu} hint="Written byte for byte">
          {source === 'file' && file && <StoredText text={file.name} />}
          <ValueSummary label={source === 'file' ? 'File' : 'Stored'} value={bytes} />
        </FieldFrame>
      ) : (
        <Spinner />
      )}
      {edit?.opened.isCompact && <OneLineChoice edit={edit} />}
    </Fields>
  );
}

function OneLineChoice({ edit }: { edit: TextEdit }) {
  const { compact } = useSnapshot(edit.state);
  return <Checkbox label="Save on one line" checked={compact} onChange={edit.setCompact} />;
}

function LayoutButtons({ edit }: { edit: TextEdit }) {
  const { isBusy, isContainer } = useSnapshot(edit.state);
  if (!isContainer) return null;
  const look = { variant: 'plain', compact: true, disabled: isBusy } as const;
  return (
    <>
      <Button label="Format" {...look} onPress={() => void edit.format()} />
      <Button label="Minify" {...look} onPress={() => void edit.minify()} />
    </>
  );
}

function CodeHeading({ edit, children }: { edit: TextEdit; children: ReactNode }) {
  const { refusal } = useSnapshot(edit.state);
  return (
    <>
      <Inline wrap gap="none">
        {edit.opened.isCompact ? (
          <View style={styles.choice}>
            <OneLineChoice edit={edit} />
          </View>
        ) : (
          <Text variant="label" aria-hidden>
            Value
          </Text>
        )}
        <Inline gap="none" style={styles.actions}>
          <LayoutButtons edit={edit} />
          {children}
        </Inline>
      </Inline>
      {refusal && (
        <View style={styles.aboveCode}>
          <Notice tone="danger">{refusal}</Notice>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  aboveCode: { paddingRight: space.md, paddingBottom: space.xs },
  actions: { marginLeft: 'auto' },
  choice: { flexGrow: 1, flexBasis: 164, maxWidth: 320 },
});
