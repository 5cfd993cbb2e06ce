export { ACCESS_BADGES } from './account-row';
export { NamespaceChoices } from './namespace-choices';
export { NamespaceFormScreen } from './namespace-form-screen';
export { NamespacePicker } from './namespace-picker';
export { Sidebar } from './sidebar';
