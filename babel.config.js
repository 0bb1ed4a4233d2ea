const { GENCHI_API_URL } = process.env;

const apiOrigin = isRelease => {
  const url = URL.canParse(GENCHI_API_URL) ? new URL(GENCHI_API_URL) : null;
  if (isRelease && url?.protocol !== 'https:') {
    throw new Error(
      "A release build needs GENCHI_API_URL, the server's https:// address.",
    );
  }
  return url?.origin ?? '';
};

module.exports = api => {
  const isRelease = api.env('production');
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-define',
        { 'process.env.GENCHI_API_URL': apiOrigin(isRelease) },
      ],
      // Leaves out the Paper components that nothing imports.
      ...(isRelease ? ['react-native-paper/babel'] : []),
      'react-native-worklets/plugin',
    ],
  };
};
