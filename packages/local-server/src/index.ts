export { buildLicenceServer, startLicenceServer, type LicenceServer } from './licence-server';
export { readBrowserConfig } from './read-browser-config';
export { runCommand } from './run-command';
export { startLocalServer, type LocalServer } from './start-local-server';
