const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** Each layer may import only from the layers after it. */
const LAYERS = [
  ["app"],
  ["components"],
  ["lib/hooks"],
  ["lib/store", "lib/theme"],
  ["lib/db", "lib/device"],
  ["lib/services"],
  ["data"],
];

const upwardImports = LAYERS.slice(1).map((target, i) => ({ target, from: LAYERS.slice(0, i + 1).flat() }));
const dataOnlyThroughHooks = { target: ["app", "components"], from: ["lib/db", "lib/device"] };
const TESTS = ["**/__tests__/**", "test-support/**"];

module.exports = defineConfig([
  { ignores: ["dist*", ".expo", "ios", "android", "test-results"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: { eqeqeq: "error", "import/no-named-as-default-member": "off" },
  },
  {
    files: ["{app,components,lib,data}/**"],
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { zones: [...upwardImports, dataOnlyThroughHooks] }] },
  },
  {
    files: ["{app,components,lib,data,modules,scripts}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["lib/services/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*", "@expo/*", "zustand"] }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Calculators never read the clock. Pass today in.",
        },
      ],
    },
  },
  {
    files: ["components/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal",
          message: "A phone can draw text only inside <Text>.",
        },
      ],
    },
  },
  { files: ["*.js", "scripts/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
