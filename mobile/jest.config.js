const common = {
  roots: ["<rootDir>/tests"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@noble|@scure|p-queue|p-timeout))",
  ],
};

// Most logic is alike on both, so Android runs only what differs there, and the app as a whole.
module.exports = {
  projects: [
    { ...common, preset: "jest-expo/ios", testMatch: ["**/!(*.android).test.ts?(x)"] },
    { ...common, preset: "jest-expo/android", testMatch: ["**/{App,*.android}.test.ts?(x)"] },
  ],
};
