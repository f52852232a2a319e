import { NativeModules } from "react-native";

// The real library, on a native side that leaves reachability to JavaScript, as iOS does. That is when it pings.
jest.unmock("@react-native-community/netinfo");

test("reading the connection makes no request", async () => {
  const getCurrentState = jest.fn();
  Object.assign(NativeModules.RNCNetInfo, { getCurrentState, configure() {} });
  global.fetch = jest.fn(() => new Promise(() => {}));
  const { isOffline } = jest.requireActual("../network");

  for (const [isConnected, expected] of [
    [true, false],
    [null, false],
    [false, true],
  ]) {
    getCurrentState.mockResolvedValue({ type: "wifi", isConnected });
    expect(await isOffline()).toBe(expected);
  }
  expect(fetch).not.toHaveBeenCalled();
});
