export { createHistory } from './history';
export { planRestore, versionsOf, type KeyVersion, type KeptEntry } from './key-versions';
export { countEntries, HISTORY_LIMITS, type KeptChange } from './shelf';
