import type { Namespace } from '@cloud-kv/core';
import { Sheet } from '../../ui';
import { NamespaceChoices } from '../namespaces';
import { closeSheet } from './sheet-host';

type Props = {
  source: Namespace;
  subtitle: string;
  onChoose: (target: Namespace) => void;
};

/** Asks where a copy goes, among the namespaces that can be written to. */
export function TargetSheet({ source, subtitle, onChoose }: Props) {
  return (
    <Sheet title="Copy to" subtitle={subtitle} body="fill" visible onClose={closeSheet}>
      <NamespaceChoices
        writable
        excludeId={source.id}
        onChoose={(target) => {
          closeSheet();
          onChoose(target);
        }}
      />
    </Sheet>
  );
}
