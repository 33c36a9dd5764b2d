const UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "standard-navigation",
  "react-redux",
  "@reduxjs",
  "immer",
  "country-to-currency",
];

const transformIgnorePatterns = [`/node_modules/(?!${UNCOMPILED.join("|")})`];

export default {
  testTimeout: 60000,
  projects: [
    {
      displayName: "rules",
      testMatch: ["<rootDir>/__tests__/rules/**/*.test.js"],
      transformIgnorePatterns,
    },
    {
      displayName: "app",
      preset: "jest-expo",
      testMatch: ["<rootDir>/__tests__/app/**/*.test.js"],
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      setupFilesAfterEnv: ["<rootDir>/test/deviceMocks.js"],
      transformIgnorePatterns,
    },
  ],
};
