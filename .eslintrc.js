const forbidImportsFrom = (...folders) => ({
  'import/no-restricted-paths': [
    'error',
    {
      basePath: __dirname,
      zones: folders.map(from => ({
        target: '.',
        from,
        message: 'Share code through domain/; entry points hand in the rest.',
      })),
    },
  ],
});

const TOOLING = ['dev', 'test', 'bench'];

// Each of these passes in a browser or Node and fails on a phone.
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'window',
      'document',
      'navigator',
      'location',
      'localStorage',
      'sessionStorage',
      'crypto',
      'structuredClone',
      'TextDecoder',
      'Buffer',
      'process',
      '__dirname',
      '__DEV__',
    ],
  ],
  'no-restricted-properties': [
    'error',
    ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(
      property => ({ object: 'Intl', property }),
    ),
    { property: 'toSorted' },
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'dist/', 'android/', 'ios/', '!.*.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
  rules: {
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
    'prefer-const': 'error',
    'import/no-duplicates': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['*.jsx', '*.mjs'], parser: '@babel/eslint-parser' },
    {
      files: ['src/**', 'App.jsx'],
      rules: {
        ...hermesRules,
        ...forbidImportsFrom('server', 'console', 'native', ...TOOLING),
      },
    },
    {
      files: ['domain/**'],
      rules: {
        ...hermesRules,
        ...forbidImportsFrom('src', 'server', 'console', 'native', ...TOOLING),
      },
    },
    {
      files: ['native/**', './index.js'],
      rules: forbidImportsFrom('server', 'console', ...TOOLING),
    },
    {
      files: ['server/**'],
      env: { node: true },
      rules: forbidImportsFrom('src', 'console', 'native', ...TOOLING),
    },
    {
      files: ['console/**'],
      env: { browser: true },
      rules: forbidImportsFrom('src', 'server', 'native', ...TOOLING),
    },
    {
      files: TOOLING.map(folder => `${folder}/**`),
      env: { node: true, browser: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
