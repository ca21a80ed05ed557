module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Metro handles `import()` itself; Jest needs it as `require`.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    '@babel/plugin-transform-export-namespace-from',
    // This one has to come last.
    'react-native-worklets/plugin',
  ],
});
