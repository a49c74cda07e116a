/** These flows reach no platform-specific code that other tests miss, so one platform is enough. */
const SHARED_FLOW_PATTERN =
  "/integration/(formDrafts|lateRequests|links|missingRecords|offlineStates|polling|preferences|reviews)\\.test";

const setupFiles = [require.resolve("./test/support/jestSetup.ts")];

const nodeProject = {
  setupFiles,
  testMatch: ["**/*.test.ts"],
  // A lookup of a global is slow in the sandbox, and Drizzle and zod make many.
  sandboxInjectedGlobals: ["Array", "JSON", "Math", "Number", "Object", "String"],
  transform: { "\\.(ts|m?js)$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  // d3 ships only ES modules.
  transformIgnorePatterns: ["/node_modules/(?!d3-|internmap)"],
};

module.exports = {
  testTimeout: 60_000,
  // The default is one worker on two cores, and on many cores it exhausts PostgreSQL's connections.
  maxWorkers: 2,
  // Each test file leaves its modules in the worker, and gigabytes of them slow garbage collection.
  workerIdleMemoryLimit: "600MB",
  projects: [
    { ...nodeProject, displayName: "node", roots: ["<rootDir>/core", "<rootDir>/test", "<rootDir>/bench"] },
    {
      ...nodeProject,
      displayName: "backend",
      roots: ["<rootDir>/backend"],
      globalSetup: "<rootDir>/backend/tests/support/createTemplateDatabase.ts",
      globalTeardown: "<rootDir>/backend/tests/support/dropTemplateDatabase.ts",
    },
    ...["ios", "android"].map((platform) => ({
      displayName: platform,
      setupFiles,
      rootDir: "<rootDir>/mobile",
      preset: `jest-expo/${platform}`,
      transform: { "\\.mjs$": "@swc/jest" },
      // The packages that jest-expo transforms, and d3 and the Intl polyfills, which are ES modules.
      transformIgnorePatterns: [
        "/node_modules/(?!@?(react-native|expo|react-navigation|standard-navigation|formatjs|d3-|internmap))",
        "/node_modules/@react-native/babel-preset/",
      ],
      testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
      testPathIgnorePatterns: platform === "android" ? [SHARED_FLOW_PATTERN] : [],
    })),
  ],
};
