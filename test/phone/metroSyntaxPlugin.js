// A Babel plugin for the two module features that Metro has and Jest lacks: `import()` and `require.context`.
const path = require('node:path');

module.exports = function createMetroSyntaxPlugin({ template, types }) {
  const buildImport = template.expression('Promise.resolve().then(() => require(%%source%%))');
  const buildContext = template.expression(
    "require('expo-router/testing-library').getMockContext(%%directory%%)",
  );
  return {
    visitor: {
      CallExpression(call, { filename }) {
        const callee = call.get('callee');
        const [source] = call.node.arguments;
        if (callee.isImport()) {
          call.replaceWith(buildImport({ source }));
        } else if (callee.matchesPattern('require.context') && types.isStringLiteral(source)) {
          const directory = types.stringLiteral(path.resolve(path.dirname(filename), source.value));
          call.replaceWith(buildContext({ directory }));
        }
      },
    },
  };
};
