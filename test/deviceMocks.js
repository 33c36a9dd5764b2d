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
jest.mock("expo-network", () => {
  const listeners = new Set();
  let state = { isConnected: true };
  return {
    getNetworkStateAsync: async () => state,
    addNetworkStateListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    mockConnected(isConnected) {
      state = { isConnected };
      listeners.forEach((listener) => listener(state));
    },
  };
});
jest.mock("expo-secure-store", () => {
  const mockKeychain = new Map();
  return {
    mockKeychain,
    getItemAsync: async (key) => mockKeychain.get(key) ?? null,
    setItemAsync: async (key, value) => void mockKeychain.set(key, value),
    deleteItemAsync: async (key) => void mockKeychain.delete(key),
  };
});
jest.mock("expo-web-browser", () => ({
  maybeCompleteAuthSession() {},
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(async () => {}),
}));
// Jest has no XMLHttpRequest. Only a test that starts a server gives the app an address to call.
jest.mock("axios", () => jest.requireActual("../node_modules/axios/dist/node/axios.cjs").create({ proxy: false }));
