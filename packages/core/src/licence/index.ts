export { licenceCode } from './licence-code';
export { LicenceError } from './licence-error';
export { createLicensing, type LicenceState } from './licensing';
