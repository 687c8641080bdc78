module.exports = {
  presets: ["babel-preset-expo"],
  // Jest evaluates every import again for each test file. Lazy imports limit that to the modules that the file uses.
  env: { test: { presets: [["babel-preset-expo", { lazyImports: () => true }]] } },
};
