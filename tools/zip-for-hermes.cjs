// A Babel plugin. zip.js can load a codec with `import(address)`, which Metro leaves as it is and
// Hermes cannot compile. The app registers no codec, so the call is never reached.
module.exports = ({ template }) => ({
  visitor: {
    Import(path, { filename }) {
      if (!filename.includes('@zip.js')) return;
      path.parentPath.replaceWith(template.expression.ast`Promise.reject(new Error('No codec'))`);
    },
  },
});
