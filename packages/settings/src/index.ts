export type { AppConfig } from './app-config';
export { readAppConfig } from './read-app-config';
export { readSettings, type Settings } from './read-settings';
