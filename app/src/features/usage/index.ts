export { AskToList, refreshLabel } from './ask-to-list';
export { BindingsSection, BindingsStatus } from './bindings-section';
export { QuotaFact, QuotaNotice } from './quota';
export { useAccountFigures, useNamespaceFigures } from './use-usage';
