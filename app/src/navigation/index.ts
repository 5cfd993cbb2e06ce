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
export { useDraftGuard } from './use-draft-guard';
