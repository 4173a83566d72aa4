// A build with a Google key. A test may change `Constants.expoConfig.extra`, and puts it back afterwards.
const constants = jest.requireActual("expo-constants");

module.exports = {
  ...constants,
  __esModule: true,
  default: { ...constants.default, expoConfig: { extra: { backendUrl: "", googleMapsKey: "test-key" } } },
};
