import { Platform } from 'react-native';

/** Lasts until `jest.restoreAllMocks()`. Jest's default platform is iOS. */
export function mockAndroidPlatform(apiLevel = 36) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
