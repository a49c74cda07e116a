module.exports = {
  displayName: "mobile",
  preset: "jest-expo",
  testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
};
