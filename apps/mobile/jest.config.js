const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

// Packages that ship only ES modules, JSX or Flow.
const UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "@hookform",
  "lucide-react-native",
  "d3-",
  "internmap",
  "hono",
  "fast-check",
  "pure-rand",
];

function project({
  watchPlugins: _plugins,
  maxWorkers: _workers,
  passWithNoTests: _pass,
  ...preset
}) {
  const [babel, options] = preset.transform["\\.[jt]sx?$"];
  // Jest runs CommonJS, in which `import()` fails.
  const compile = [babel, { ...options, plugins: ["dynamic-import-node"] }];
  return {
    ...preset,
    roots: ["<rootDir>/src"],
    resolver: "react-native-reanimated/jest/resolver",
    transform: { ...preset.transform, "\\.[jt]sx?$": compile, "\\.mjs$": compile },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  // The first test of a run compiles the whole app.
  testTimeout: 300_000,
  maxWorkers: 2,
};
