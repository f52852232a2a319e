// The real app and the real store adapter, over a stand-in for the native module.
import NetInfo from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { clearSharedFiles } from "@/lib/device/share";
import { useEntitlement } from "@/lib/store/premium";
import { launchApp, press, renderApp, setAppState } from "@/test-support/app";
import { sharedFiles } from "@/test-support/native/sharing";
import { fakeNativeStore } from "@/test-support/native/store-billing";
import { makeRecords } from "@/test-support/records";

jest.mock("@/modules/store-billing", () => ({ __esModule: true, storeBilling: null }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const nativeModule = jest.requireMock("@/modules/store-billing");
const records = makeRecords({
  earnings: [
    ["2025-01-09", 9000],
    ["2026-01-09", 20_000],
  ],
  trips: [["2026-02-01", 12]],
  job: { pay: 3000, asOf: "2026-03-31", federal: 600 },
});
const expectStatus = (status) => waitFor(() => expect(useEntitlement.getState().status).toBe(status));
let store;

beforeEach(() => {
  store = nativeModule.storeBilling = fakeNativeStore();
  NetInfo.refresh.mockResolvedValue({ isConnected: true });
});

// On Android a shared file is deleted by a timer, which would keep Jest running.
afterEach(clearSharedFiles);

async function openAsSubscriber(url) {
  store.getSubscriptions.mockImplementationOnce(async () => {
    store.grant("premium_monthly");
    return store.subscriptions;
  });
  await renderApp({ records, url });
  await expectStatus("active");
}

test("buying at the store's price opens the locked tool", async () => {
  await renderApp({ records, url: "/schedule-c" });
  await press("Subscribe for 39,99 € a year");
  expect(await screen.findByText("Car and truck expenses")).toBeTruthy();
  expect(store.purchase.mock.calls).toEqual([["premium_yearly"]]);
});

test("a pending purchase unlocks when the store reports it", async () => {
  store.purchase.mockResolvedValue("pending");
  await renderApp({ records, url: "/paywall" });
  await press(/^Subscribe/);
  await screen.findByText(/waiting for the store's approval/);
  store.grant("premium_yearly");
  await act(async () => store.emitChange());
  expect(await screen.findByText("Premium is active")).toBeTruthy();
});

test("an answer from before the purchase cannot take Premium away by arriving late", async () => {
  let answerLate;
  store.getSubscriptions.mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)));
  await renderApp({ records, url: "/paywall" });
  await press(/^Subscribe/);
  await screen.findByText("Premium is active");
  await act(async () => answerLate([]));
  store.getSubscriptions.mockRejectedValue(new Error("unreachable"));
  screen.unmount();
  await launchApp();
  await expectStatus("active");
});

test("only the store's own answer ends Premium", async () => {
  await openAsSubscriber("/settings");
  store.subscriptions = [];
  NetInfo.refresh.mockResolvedValueOnce({ isConnected: false });
  await setAppState("active");
  store.getSubscriptions.mockRejectedValueOnce(new Error("unreachable"));
  await setAppState("active");
  expect(store.getSubscriptions).toHaveBeenCalledTimes(2);
  expect(screen.getByText("Premium, monthly plan")).toBeTruthy();

  await setAppState("active");
  expect(await screen.findByText("Premium has ended")).toBeTruthy();
});

test("without the native module the app runs, and the paywall cannot reach the store", async () => {
  nativeModule.storeBilling = null;
  await renderApp({ records, url: "/paywall" });
  expect(await screen.findByText("Can't reach the store")).toBeTruthy();
});

test.each([
  ["/mileage-log", /Incomplete: needs purpose/],
  ["/categories", "No categories of your own"],
  ["/safe-harbor", /Last year's tax is blank/],
  ["/w4", "Pay this instead"],
  ["/insights", "Up $11,000.00 (122%)"],
])("%s shows its result", async (url, words) => {
  await openAsSubscriber(url);
  expect(await screen.findByText(words)).toBeTruthy();
});

test("the PDF is printed on Letter paper, shared, and not left in the cache", async () => {
  const printed = new File(Paths.cache, "printed.pdf");
  printToFileAsync.mockRejectedValueOnce(new Error("disk full")).mockImplementation(async ({ html }) => {
    printed.write(html);
    return { uri: printed.uri };
  });
  await openAsSubscriber("/tools");
  await press(/Filing PDF/);
  await screen.findByText(/The PDF couldn't be made/);

  await press(/in one file/);
  const text = expect.stringContaining("2026 mileage log, sheet 1 of 1");
  await waitFor(() =>
    expect(sharedFiles).toEqual([{ name: "gig-tax-filing-2026.pdf", mimeType: "application/pdf", text }]),
  );
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 612, height: 792 }));
  expect(printed.exists).toBe(false);
});
