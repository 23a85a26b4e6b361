module.exports = {
  dependencies: {
    // It only sets iOS's backup flag. On Android it would add storage permissions for nothing.
    '@dr.pogodin/react-native-fs': { platforms: { android: null } },
  },
};
