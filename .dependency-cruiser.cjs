const MODULE_INDEX_PATH = '^server/src/modules/[^/]+/index\\.ts$';

module.exports = {
  forbidden: [
    {
      name: 'production-code-imports-no-stand-in',
      severity: 'error',
      from: { path: '^(contracts|server|mobile)/' },
      to: { path: '^(dev|test)/' },
    },
    { name: 'mobile-imports-no-server-code', severity: 'error', from: { path: '^mobile/' }, to: { path: '^server/' } },
    { name: 'server-imports-no-mobile-code', severity: 'error', from: { path: '^server/' }, to: { path: '^mobile/' } },
    {
      name: 'contracts-import-neither-side',
      severity: 'error',
      from: { path: '^contracts/' },
      to: { path: '^(server|mobile)/' },
    },
    { name: 'no-file-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-module-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^server/src/modules/[^/]+$' },
      to: { circular: true },
    },
    {
      name: 'module-imports-only-index-of-another',
      severity: 'error',
      from: { path: '^server/src/modules/([^/]+)/' },
      to: { path: '^server/src/modules/[^/]+/', pathNot: ['^server/src/modules/$1/', MODULE_INDEX_PATH] },
    },
    {
      name: 'entry-point-imports-only-module-index',
      severity: 'error',
      from: { path: '^server/src/(modules/)?[^/]+$' },
      to: { path: '^server/src/modules/[^/]+/', pathNot: MODULE_INDEX_PATH },
    },
    {
      name: 'platform-and-adapters-import-no-module',
      severity: 'error',
      from: { path: '^server/src/(platform|adapters)/' },
      to: { path: '^server/src/modules/' },
    },
    {
      name: 'no-unresolved-import',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^(\\.|@/|@hirebell/)' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: 'node_modules|^mobile/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.imports.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
