module.exports = {
  importOrder: [
    '<BUILTIN_MODULES>',
    '',
    '<THIRD_PARTY_MODULES>',
    '',
    '^@/',
    '',
    '^[.]',
  ],
  importOrderTypeScriptVersion: '5.9.3',
  plugins: ['@ianvs/prettier-plugin-sort-imports'],
  singleQuote: true,
};
