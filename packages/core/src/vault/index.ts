export { accountTag, createVault, type Cipher, type VaultDevice, type VaultProblem } from './vault';
