export {
  closeScreen,
  findScreen,
  openBesideTree,
  openBranch,
  openKey,
  openNamespace,
  openSidebar,
  push,
  replace,
} from './navigate';
export type { Routes, ScreenProps } from './routes';
export { afterDiscardingDrafts, askToDiscard, useDraftGuard } from './use-draft-guard';
