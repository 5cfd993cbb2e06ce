export { BindingsSection, BindingsStatus } from './bindings-section';
export { QuotaFact, QuotaNotice } from './quota';
export { useAccountFigures, useNamespaceFigures } from './use-usage';
