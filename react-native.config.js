module.exports = {
  dependencies: {
    // Only the debug entry uses it.
    '@notifee/react-native': {
      platforms: { ios: { configurations: ['Debug'] } },
    },
  },
};
