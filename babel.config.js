module.exports = {
  plugins: [
    ['module-resolver', { alias: { '@': './src' }, cwd: __dirname }],
    [
      'transform-inline-environment-variables',
      { include: ['CREWPIN_API_URL'] },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  presets: ['module:@react-native/babel-preset'],
};
