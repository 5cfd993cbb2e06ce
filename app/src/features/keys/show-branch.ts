import { openBranch } from '../../navigation';
import { clearTreeFilter } from '../../state/tree-filter';

/** Opens a branch on its own keys, whatever was last typed into its filter. */
export function showBranch(namespaceId: string, segments: readonly string[]): void {
  clearTreeFilter({ namespaceId, segments });
  openBranch(namespaceId, segments);
}
