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
} from './navigate';
export type { Routes, ScreenProps } from './routes';
export {
  afterDiscardingDrafts,
  askToDiscard,
  noteDraftsConfirmed,
  useDraftGuard,
  useResultGuard,
  useSweepGuard,
} from './use-draft-guard';
