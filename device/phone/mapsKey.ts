import {NativeModules, Platform, Settings} from 'react-native';

/**
 * Google's map crashes the app when it has no key, so the answer comes from the
 * native code that holds the key: AppDelegate.swift and BuildSettingsPackage.kt.
 */
export const hasMapsKey = (): boolean =>
  Boolean(
    Platform.OS === 'ios'
      ? Settings.get('hasMapsKey')
      : NativeModules.BuildSettings?.hasMapsKey,
  );
