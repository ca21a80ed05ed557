module.exports = (api) => ({
  // Told the runtime's version, Babel imports its helpers instead of repeating them in every file.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: require('@babel/runtime/package.json').version }],
  ],
  plugins: [
    // Metro handles `import()` itself; Jest needs it as `require`.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    '@babel/plugin-transform-export-namespace-from',
    // This one has to come last.
    'react-native-worklets/plugin',
  ],
});
