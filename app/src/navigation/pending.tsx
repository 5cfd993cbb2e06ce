// TEMPORARY. Owners: delete your line here and import your component where it was used.
import { Screen } from '../ui';

export const KeyTree = (_: { namespaceId: string; segments: string[]; selectedKey?: string }) => (
  <Screen title="Keys" />
);
