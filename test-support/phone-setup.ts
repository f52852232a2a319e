// Runs before each test file that runs as a phone.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
// Android's picker cannot load without its native module. A test can fire `valueChange` on this plain element.
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

// A build embeds app.json, and the stock mock has no version.
jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: jest.requireActual("../app.json").expo },
  };
});

// Expo loads its fetch on first use. Left alone, that is Jest's teardown, where the loading fails the run.
void globalThis.fetch;
