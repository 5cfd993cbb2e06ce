import { compactJson, isJson, MAX_METADATA_BYTES, utf8Length } from '@cloud-kv/core';
import { useWatch, type Control } from 'react-hook-form';
import { formatCount, FormField } from '../../ui';
import type { KeyForm } from './key-form';

export function MetadataField({ control }: { control: Control<KeyForm> }) {
  const typed = useWatch({ control, name: 'metadata' });
  // Cloudflare counts the compact form, which is what gets sent.
  const size = utf8Length(isJson(typed) ? compactJson(typed) : typed.trim());
  return (
    <FormField
      control={control}
      name="metadata"
      label="Metadata"
      hint="JSON, or empty for none"
      counter={{
        text: `${formatCount(size)} / ${formatCount(MAX_METADATA_BYTES)} bytes`,
        over: size > MAX_METADATA_BYTES,
      }}
      verbatim
      multiline
      lines={3}
    />
  );
}
