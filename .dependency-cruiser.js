const TESTS = '\\.test\\.tsx?$|/test/';

/** Modules that call into the operating system. Ones that only draw, like expo-image, are free. */
const NATIVE_MODULES =
  'node_modules/(expo-(?!image/|status-bar/)[^/]+|react-native-share|@react-native-community/[^/]+)/';

const rule = (name, from, to) => ({ name, severity: 'error', from, to });

/** Core's folders from the bottom up. Each imports only those before it. */
const CORE_LAYERS = [
  'model',
  'time',
  'vault',
  'values',
  'cloudflare',
  'files',
  'store',
  'jobs',
  'changes',
  'history',
  'search',
  'compare',
  'usage',
  'session',
  'licence',
];

const coreLayerRules = CORE_LAYERS.slice(0, -1).map((layer, at) =>
  rule(
    `${layer}-imports-only-what-is-below-it`,
    { path: `^packages/core/src/${layer}/`, pathNot: TESTS },
    { path: `^packages/core/src/(${CORE_LAYERS.slice(at + 1).join('|')})/` },
  ),
);

export default {
  forbidden: [
    ...coreLayerRules,
    // A new folder, or a way round through the index, would escape the order above.
    rule(
      'core-is-made-of-its-layers',
      { path: '^packages/core/src/', pathNot: TESTS },
      {
        path: '^packages/core/',
        pathNot: `^packages/core/(node_modules|src/(${CORE_LAYERS.join('|')}))/`,
      },
    ),
    rule(
      'the-model-imports-no-library',
      { path: '^packages/core/src/model/', pathNot: TESTS },
      { path: 'node_modules' },
    ),
    rule(
      'planners-and-previews-only-read',
      { path: '^packages/core/src/(changes|compare)/', pathNot: ['/executor/', TESTS] },
      { path: '^packages/core/src/changes/executor/', dependencyTypesNot: ['type-only'] },
    ),
    rule(
      'only-the-executor-writes',
      { pathNot: ['^packages/core/src/changes/executor/', TESTS] },
      { path: '^packages/core/src/cloudflare/writes\\.ts$' },
    ),
    rule(
      'core-is-headless',
      { path: '^packages/core/src/', pathNot: TESTS },
      {
        path: [
          '^app/',
          '^packages/(?!core/)',
          'node_modules/(@?react|@?expo)',
          'valtio/(esm/)?(index|react)',
        ],
      },
    ),
    rule(
      'no-node-on-the-phone',
      {
        path: '^(app|packages/core|packages/stand-in)/src/',
        pathNot: ['/stand-in/src/node/', TESTS],
      },
      { dependencyTypes: ['core'] },
    ),
    // If the two shared code, their mistakes would cancel out.
    rule(
      'stand-in-is-independent',
      { path: '^packages/stand-in/' },
      { path: '^(packages/core|app)/' },
    ),
    rule(
      'app-uses-the-public-core',
      { path: '^app/' },
      { path: '^packages/core/', pathNot: '^packages/core/src/(index|for-editor-page)\\.ts$' },
    ),
    // On a phone the page is a bundle of its own, which must know of no credential and no network.
    rule(
      'the-editor-page-stands-alone',
      { path: '^app/src/platform/code-editor/page/' },
      {
        path: '^(app|packages)/',
        pathNot: ['/code-editor/page/', '/for-editor-page\\.ts$', '/ui/theme/themes\\.ts$'],
      },
    ),
    rule(
      'ui-knows-nothing-of-kv',
      { path: '^app/src/ui/' },
      { path: ['^app/src/(features|navigation|state|platform)/', '^packages/'] },
    ),
    rule(
      'state-is-below-the-screens',
      { path: '^app/src/state/', pathNot: TESTS },
      { path: '^app/src/(features|navigation|ui)/' },
    ),
    rule(
      'navigation-is-below-the-screens',
      { path: '^app/src/navigation/', pathNot: TESTS },
      { path: '^app/src/features/' },
    ),
    rule(
      'only-the-root-imports-the-shell',
      { path: '^app/src/[^/]+/', pathNot: ['^app/src/shell/', TESTS] },
      { path: '^app/src/shell/' },
    ),
    rule(
      'platform-is-below-the-app',
      { path: '^app/src/platform/' },
      { path: '^app/src/(features|navigation|state)/' },
    ),
    rule(
      'only-platform-goes-native',
      { path: '^app/src/', pathNot: ['^app/src/platform/', TESTS] },
      { path: NATIVE_MODULES },
    ),
    rule(
      'features-meet-at-their-index',
      { path: '^app/src/features/([^/]+)/', pathNot: TESTS },
      {
        path: '^app/src/features/',
        pathNot: ['^app/src/features/$1/', '^app/src/features/[^/]+/index\\.ts$'],
      },
    ),
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('no-missing-modules', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
