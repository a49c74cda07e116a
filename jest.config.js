module.exports = {
  testTimeout: 60_000,
  // The default is one worker on two cores, and on many cores it exhausts PostgreSQL's connections.
  maxWorkers: 2,
  projects: [
    {
      displayName: "node",
      roots: ["<rootDir>/core", "<rootDir>/backend", "<rootDir>/test", "<rootDir>/bench"],
      testMatch: ["**/*.test.ts"],
      transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
    },
    ...["ios", "android"].map((platform) => ({
      displayName: platform,
      rootDir: "<rootDir>/mobile",
      preset: `jest-expo/${platform}`,
      testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
    })),
  ],
};
