// The preset's native module downloads nothing. The real one resolves to a file in the bundle or the cache.
const actual = jest.requireActual("expo-asset");

actual.Asset.loadAsync = async () => [{ localUri: "file:///cache/ExponentAsset-md5.html" }];

module.exports = actual;
