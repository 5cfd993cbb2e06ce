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
  useOpenNamespaceId,
} from './navigate';
export type { Routes, ScreenProps, SignInPurpose } from './routes';
export { afterDiscardingDrafts, askToDiscard, useDraftGuard } from './use-draft-guard';
