jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => require("node:crypto").getRandomValues(bytes) }));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Medium: "medium" },
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ currencyCode: "USD", regionCode: "US" }]) }));
jest.mock("../notifications/createNotifier", () => ({
  createNotifier: require("../notifications/memoryNotifier").createMemoryNotifier,
}));
