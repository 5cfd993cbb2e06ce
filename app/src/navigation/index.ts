export { followHistory } from './follow-history';
export {
  closeScreen,
  currentStack,
  dropScreen,
  findScreen,
  isBrowsing,
  onNavigation,
  openBesideTree,
  openBranch,
  openKey,
  openNamespace,
  openPlace,
  openSidebar,
  push,
  replace,
  returnTo,
  useOpenNamespaceId,
} from './navigate';
export type { Ranking, Routes, ScreenProps, SignInPurpose } from './routes';
export {
  afterDiscardingDrafts,
  askToDiscard,
  askToDiscardStaged,
  noteDraftsConfirmed,
  useDraftGuard,
  useResultGuard,
  useSweepGuard,
} from './use-draft-guard';
