export { AppLockRow } from './app-lock-row';
export { PrivacyCover } from './privacy-cover';
export { StatusBanners } from './status-banners';
export { useDeviceStatus } from './use-device-status';
