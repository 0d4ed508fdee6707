module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // For react-intl.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
