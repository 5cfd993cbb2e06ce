export { ACCESS_BADGES } from './access-badges';
export { NamespaceChoices } from './namespace-choices';
export { NamespacePicker } from './namespace-picker';
export { Sidebar } from './sidebar';
