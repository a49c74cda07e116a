module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      roots: ["<rootDir>/core", "<rootDir>/backend", "<rootDir>/test"],
      testMatch: ["**/*.test.ts"],
      transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
    },
    "<rootDir>/mobile",
  ],
};
