const { sep } = require('node:path');

/**
 * Dead-code elimination for Metro, which bundles everything that a package re-exports.
 * `exportNamesByPackage` lists the public exports that nothing in the app reaches.
 */
module.exports = (_babel, exportNamesByPackage) => ({
  name: 'remove-reexports',
  visitor: {
    ExportNamedDeclaration(path, { filename }) {
      const { node } = path;
      const packageName = Object.keys(exportNamesByPackage).find((name) =>
        filename.includes(`${sep}node_modules${sep}${name}${sep}`),
      );
      if (!node.source || !packageName) return;
      const unusedNames = exportNamesByPackage[packageName];
      node.specifiers = node.specifiers.filter(({ exported }) => !unusedNames.includes(exported.name));
      if (node.specifiers.length === 0) path.remove();
    },
  },
});
