// Jest runs CommonJS, where `import()` has to become a `require`.
const requireForImport = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      );
    },
  },
});

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: ['react-native-paper/babel', './babel-icons.js', ...(api.env('test') ? [requireForImport] : [])],
});
