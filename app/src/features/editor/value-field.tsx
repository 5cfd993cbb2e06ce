import { toKvError, type InspectedValue } from '@cloud-kv/core';
import FileUp from 'lucide-react-native/icons/file-up';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { pickFile, pickPhoto, type PickedFile } from '../../platform/pick-file';
import { FieldFrame, MenuButton, Notice, Segmented, Stack, StoredText } from '../../ui';
import { ValueSummary } from '../values';
import type { KeyForm } from './key-form';
import { readValueFile, type ValueFile } from './read-value-file';
import { TextValueField } from './text-value-field';

type Props = {
  control: Control<KeyForm>;
  stored: InspectedValue | undefined;
  file: ValueFile | undefined;
  onFile: (file: ValueFile) => void;
};

/** The value as text, as the binary that is stored, or as a file. Switching loses none of them. */
export function ValueField({ control, stored, file, onFile }: Props) {
  const { field } = useController({ control, name: 'source' });
  const source = field.value;
  const [failure, setFailure] = useState<string | null>(null);

  async function choose(pick: () => Promise<PickedFile | null>) {
    setFailure(null);
    try {
      const picked = await pick();
      if (!picked) return;
      onFile(await readValueFile(picked));
      field.onChange('file');
    } catch (error) {
      setFailure(toKvError(error).message);
    }
  }

  const sources = [
    ...(stored?.text === null ? [{ value: 'kept', label: 'Keep existing binary' }] : []),
    { value: 'text', label: 'Text' },
    ...(file ? [{ value: 'file', label: 'File' }] : []),
  ];
  const bytes = source === 'file' ? file?.value : stored;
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

  return (
    <Stack>
      {sources.length > 1 && (
        <Segmented
          label="Value source"
          options={sources}
          value={source}
          onChange={field.onChange}
        />
      )}
      {source === 'text' ? (
        <TextValueField control={control} wasJson={stored?.type === 'json'} accessory={fileMenu} />
      ) : (
        <FieldFrame label="Value" accessory={fileMenu} hint="Written byte for byte">
          {source === 'file' && file && <StoredText text={file.name} />}
          {bytes && <ValueSummary label={source === 'file' ? 'File' : 'Stored'} value={bytes} />}
        </FieldFrame>
      )}
      {failure && (
        <Notice tone="danger" title="The file was not used">
          {failure}
        </Notice>
      )}
    </Stack>
  );
}
