import { execFileSync } from "node:child_process";

const { ios, android } = JSON.parse(
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
)._internal.modResults;

const { manifest } = android.manifest;

test("iOS asks only for Face ID, says why, and has no push entitlement", () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([
    "NSFaceIDUsageDescription",
  ]);
  expect(ios.infoPlist.NSFaceIDUsageDescription).toMatch(/unlocks your tax records/);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.entitlements).toEqual({});
});

test("Android's own manifest asks only for biometrics and the network, and removes storage and push", () => {
  const named = (removed) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].split(".").pop());
  expect(named(false)).toEqual(["INTERNET", "USE_BIOMETRIC", "USE_FINGERPRINT"]);
  expect(named(true)).toEqual(expect.arrayContaining(["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "RECEIVE"]));
});

test("Android keeps the data out of cloud backups, and reminders have their own icon", () => {
  const [application] = manifest.application;
  expect(application.$["android:allowBackup"]).toBe("false");
  expect(application["meta-data"].map(({ $ }) => $)).toContainEqual({
    "android:name": "expo.modules.notifications.default_notification_icon",
    "android:resource": "@drawable/notification_icon",
  });
});
