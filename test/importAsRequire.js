/** A Babel plugin. Jest runs CommonJS, so an `import()` that loads a library on first use becomes a `require`. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }, { file }) {
      const asModule = file.addHelper('interopRequireWildcard');
      const [name] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => ${asModule}(require(${name})))`);
    },
  },
});
