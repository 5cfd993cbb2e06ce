import type { AppConfig } from '@cloud-kv/settings';
import Constants from 'expo-constants';

/** Fixed at build time by app.config.ts. */
export const config = Constants.expoConfig?.extra?.appConfig as AppConfig;
