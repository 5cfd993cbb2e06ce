export { SheetHost } from './sheet-host';
export { useBulkActions } from './use-bulk-actions';
export { useKeyActions } from './use-key-actions';
