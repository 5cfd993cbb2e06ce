export { licenceCode } from './licence-code';
export { LicenceError } from './licence-error';
export { createLicensing } from './licensing';
