const UNTRANSPILED = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@?expo.*",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "uuid",
  "flatbush",
  "jsts",
  "flatqueue",
  "htmlparser2",
  "dom(handler|utils|elementtype|-serializer)",
  "entities",
  "@exodus",
  "@googlemaps",
  "read-excel-file",
  "suncalc",
  "make-plural",
  "fontkit",
  "dfa",
  "unicode-(trie|properties)",
];

const transformIgnorePatterns = [`/node_modules/(?!(${UNTRANSPILED.join("|")})/)`];

// src/utils knows nothing of React or of the platform, so its tests run once.
const logic = {
  displayName: "logic",
  roots: ["<rootDir>/src/utils"],
  testMatch: ["**/*.test.js"],
  transform: { "\\.m?js$": "babel-jest" },
  transformIgnorePatterns,
  // A global is slow to look up from inside Jest's sandbox, and geometry calls this one all the time.
  sandboxInjectedGlobals: ["Math"],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/src/utils/"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["<rootDir>/test/patientTimers.js", "react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  moduleNameMapper: { "\\.css$": "<rootDir>/test/emptyModule.js" },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns,
});

export default { projects: [logic, phone("ios"), phone("android")], testTimeout: 240_000 };
