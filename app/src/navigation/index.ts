export {
  closeScreen,
  dropScreen,
  findScreen,
  openBesideTree,
  openBranch,
  openKey,
  openNamespace,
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
  noteDraftsConfirmed,
  useDraftGuard,
  useResultGuard,
  useSweepGuard,
} from './use-draft-guard';
