/** What each layer of `src/` may import besides itself. `app` may import them all. */
const LAYERS = {
  features: ['board', 'ui', 'i18n', 'domain'],
  board: ['data', 'formats', 'device/.*types[.]ts$', 'i18n', 'domain'],
  ui: ['i18n', 'domain'],
  data: ['domain'],
  device: ['domain'],
  formats: ['domain'],
  i18n: ['domain'],
  domain: [],
};

const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...Object.entries(LAYERS).map(([layer, allowed]) =>
      rule(
        `${layer}-imports`,
        { path: `^src/${layer}/` },
        { path: '^src/', pathNot: `^src/(${[layer, ...allowed].join('|')})` },
      ),
    ),
    rule(
      'features-stay-apart',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    rule(
      'features-through-index',
      { path: '^src/app/' },
      { path: '^src/features/', pathNot: '^src/features/[^/]+/index\\.ts$' },
    ),
    rule('only-data-uses-the-database', { pathNot: '^src/data/' }, { path: 'node_modules/@nozbe/' }),
    rule('domain-is-pure', { path: '^src/(domain|formats)/' }, { path: 'node_modules/(react|mobx)' }),
    rule('no-node-built-ins', {}, { dependencyTypes: ['core'] }),
    // Stores name the Board as a type, and the Board makes them. Only cycles that exist at run time can do harm.
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    exclude: '\\.test\\.tsx?$',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
