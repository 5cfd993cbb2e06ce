/** The libraries that ship only as ES modules, beyond those that the presets know. */
const ES_MODULES = [
  '@noble',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'saxen',
  'sonner-native',
  'valtio',
  'yocto-queue',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  // Metro handles `import()` itself, so the preset's Babel leaves it alone.
  const babel = [transformer, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${platform}`,
    // One configuration for both, since Jest shares no compiled file between two.
    testMatch: ['<rootDir>/{src,test/bridge}/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
      ...others,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/jest/native-modules.js',
    ],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
