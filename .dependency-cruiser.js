const TESTS = '\\.test\\.tsx?$|/testing/';

/** Each layer may import only those after it. */
const layered = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    name: `${root}/${layer} imports no layer above it`,
    severity: 'error',
    from: { path: `^${root}/(${layer})/`, pathNot: TESTS },
    to: {
      path: `^${root}/(${layers.slice(0, index + 1).join('|')})/`,
      dependencyTypesNot: ['type-only'],
    },
  }));

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    forbid('no cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('core stands alone', { path: '^core/' }, { path: '^(server|mobile)/' }),
    forbid('core does no I/O', { path: '^core/', pathNot: TESTS }, { dependencyTypes: ['core'] }),
    forbid('the app does not import the server', { path: '^mobile/' }, { path: '^server/' }),
    forbid('the server does not import the app', { path: '^server/' }, { path: '^mobile/' }),
    forbid(
      'only the demo command imports the stand-in',
      { pathNot: `^server/src/(demo/|commands/demo\\.ts)|${TESTS}` },
      { path: '^server/src/demo/' },
    ),
    forbid('only tests import test helpers', { pathNot: TESTS }, { path: '/testing/' }),
    ...layered('server/src', ['commands', 'http', 'features', 'routing', 'ledger', 'db|platform']),
    ...layered('mobile', ['app', 'components', 'hooks', 'services', 'lib', 'constants']),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: 'node_modules|^mobile/(\\.expo|dist|android|ios)/' },
    tsPreCompilationDeps: true,
    // For the app's `@/` alias.
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
