import React from 'react';

/** Whatever is required next loads afresh, on this platform and with these libraries. */
export const onPhone = (platform, libraries) => {
  // The renderer outlives the reset, and hooks need its copy of React.
  const modules = {react: React, ...libraries};
  jest.resetModules();
  Object.entries(modules).forEach(([name, module]) =>
    jest.doMock(name, () => module),
  );
  const reactNative = require('react-native');
  reactNative.Platform.OS = platform;
  return reactNative;
};
