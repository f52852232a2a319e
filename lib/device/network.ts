import NetInfo from "@react-native-community/netinfo";

// By default netinfo keeps requesting a Google address on iOS, and the page's own address on the web.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True only when the system is sure that there is no connection. */
export async function isOffline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === false;
}
