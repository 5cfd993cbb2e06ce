import 'tsx/cjs';
import { readAppConfig, readSettings } from '@cloud-kv/settings';

export default {
  name: 'Cloud KV',
  slug: 'cloud-kv-editor',
  web: { name: 'Cloud Key Value Editor', output: 'single' },
  extra: { appConfig: readAppConfig(readSettings(process.env)) },
};
