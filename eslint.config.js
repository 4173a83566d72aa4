import expo from "eslint-config-expo/flat.js";
import globals from "globals";
import fs from "node:fs";

// Imports run one way along this list.
const LAYERS = ["navigation", "screens", "components", "state", "services", "utils"];
const NODE_FILES = ["server/**", "bin/**", "scripts/**", "e2e/**", "bench/**", "*.config.{js,cjs}"];

// Among components, a feature may use the shared ones after it in this list, and no other.
const SHARED_COMPONENTS = ["files", "places", "panoramas", "measurements", "billing", "map", "pages", "common"];
const sharedWith = (feature) => SHARED_COMPONENTS.slice(SHARED_COMPONENTS.indexOf(feature) + 1);

const zones = [
  ...fs.readdirSync(new URL("src/components", import.meta.url)).map((feature) => ({
    target: `./src/components/${feature}`,
    from: "./src/components",
    except: [feature, ...sharedWith(feature)].map((name) => `./${name}`),
  })),
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: [...LAYERS.slice(0, index + 1).map((above) => `./src/${above}`), "./server", "./src/pages"],
  })),
  { target: ["./server", "./bin"], from: "./src", except: ["./utils"] },
  { target: "./src/pages", from: "./src", except: ["./utils", "./pages"] },
];

// Node and browsers have all of these, so no test would notice one. Hermes, the phones' engine, has none.
const NOT_ON_HERMES = "Phones run Hermes, which lacks it.";
const HERMES_LACKS = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "DisplayNames" },
];
const ITERATOR_HELPER = "/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/";
const ITERATORS = [
  "[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]",
  "[object.callee.property.name='matchAll']",
];
const hermesRules = {
  "no-restricted-properties": ["error", ...HERMES_LACKS.map((lack) => ({ ...lack, message: NOT_ON_HERMES }))],
  "no-restricted-globals": ["error", ...["Iterator", "DOMParser"].map((name) => ({ name, message: NOT_ON_HERMES }))],
  "no-restricted-syntax": [
    "error",
    ...ITERATORS.map((iterator) => ({
      selector: `MemberExpression${iterator}[property.name=${ITERATOR_HELPER}]`,
      message: "Phones run Hermes, which lacks iterator helpers. Spread the iterator into an array first.",
    })),
  ],
};

export default [
  { ignores: ["dist", "generated", "public", "ios", "android", ".expo"] },
  ...expo,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      // The builds and tests resolve every import; these rules misread package exports and are slow.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/utils/**"],
    ignores: ["**/*.test.js"],
    rules: { "no-restricted-imports": ["error", { patterns: ["react", "react-native*", "expo*", "node:*"] }] },
  },
  {
    files: ["App.js", "index.js", "src/**"],
    ignores: ["**/*.test.js", "**/*.web.js", "src/**/web/**", "src/pages/**"],
    rules: hermesRules,
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: ["src/**/*.test.js", "test/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
];
