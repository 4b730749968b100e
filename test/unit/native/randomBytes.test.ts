test('returns bytes from the native generator on a runtime without Web Crypto', () => {
  delete global.crypto;
  global.RN$Bridgeless = true;
  const { NativeModules } = require('react-native');
  NativeModules.RNGetRandomValues = {
    getRandomBase64: (byteCount) =>
      Buffer.alloc(byteCount, 7).toString('base64'),
  };
  const { getRandomBytes } = require('../../../src/native/randomBytes');

  expect(getRandomBytes(4)).toEqual(Uint8Array.of(7, 7, 7, 7));
});
