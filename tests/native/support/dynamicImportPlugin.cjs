/** Babel plugin that compiles `import()` to `require`, because Jest runs the app as CommonJS. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [specifier] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${specifier}))`,
      );
    },
  },
});
