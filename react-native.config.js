module.exports = {
  dependencies: {
    // ui-lib's Drawer and Switch need only its JavaScript. The native half is
    // written for the old renderer, and autolinks into code that cannot compile.
    'uilib-native': {platforms: {android: null, ios: null}},
  },
};
