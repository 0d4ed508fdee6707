// Autolinking qualifies only a library's first package class, and this one has three.
const UI_LIB_PACKAGES = [
  'new DynamicFontPackage()',
  'new com.wix.reactnativeuilib.highlighterview.HighlighterViewPackage()',
  'new com.wix.reactnativeuilib.keyboardinput.KeyboardInputPackage(getApplication())',
];

module.exports = {
  dependencies: {
    'uilib-native': {
      platforms: {android: {packageInstance: UI_LIB_PACKAGES.join(', ')}},
    },
  },
};
