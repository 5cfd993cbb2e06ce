import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');
export const APP_DIR = join(ROOT, 'app');
export const SERVER_DIR = join(ROOT, 'server');
export const CACHE_DIR = join(ROOT, '.cache');
export const DIST_DIR = join(ROOT, 'dist');
export const WEB_DIR = join(DIST_DIR, 'web');
