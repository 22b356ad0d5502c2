module.exports = {
  // Unlike Metro's inline requires, this also leaves unrun what a package's index only passes on.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Jest cannot run import() by itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
