const UNTRANSPILED = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@?expo.*",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "uuid",
  "flatbush",
  "flatqueue",
  "htmlparser2",
  "dom(handler|utils|elementtype|-serializer)",
  "entities",
  "@exodus",
  "@googlemaps",
  "suncalc",
  "make-plural",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["**/*.test.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  moduleNameMapper: { "\\.css$": "<rootDir>/test/emptyModule.js" },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join("|")})/)`],
});

export default { projects: [project("ios"), project("android")], testTimeout: 240_000 };
