import type { Namespace } from '@cloud-kv/core';
import { Sheet } from '../../ui';
import { NamespaceChoices } from '../namespaces';

type Props = {
  source: Namespace;
  subtitle: string;
  onChoose: (target: Namespace) => void;
  onClose: () => void;
};

/** Asks where a copy goes, among the namespaces that can be written to. */
export function TargetSheet({ source, subtitle, onChoose, onClose }: Props) {
  return (
    <Sheet title="Copy to" subtitle={subtitle} body="fill" visible onClose={onClose}>
      <NamespaceChoices
        writable
        excludeId={source.id}
        onChoose={(target) => {
          onClose();
          onChoose(target);
        }}
      />
    </Sheet>
  );
}
