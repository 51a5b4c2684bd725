const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
