import { execFileSync } from "node:child_process";

import hideInRecents from "@/plugins/hide-in-recents";

async function applyTo(contents) {
  const config = hideInRecents({ name: "app", slug: "app" });
  const mod = await config.mods.android.mainActivity({ ...config, modRequest: {}, modResults: { contents } });
  return mod.modResults.contents;
}

test("Expo's own MainActivity gets the override once, however often the plugin runs", async () => {
  const path = "package/android/app/src/main/java/com/helloworld/MainActivity.kt";
  const template = execFileSync("tar", ["xzOf", "node_modules/expo/template.tgz", path], { encoding: "utf8" });
  const changed = await applyTo(await applyTo(template));
  expect(changed.match(/override fun onWindowFocusChanged/g)).toHaveLength(1);
  expect(changed).toContain("setRecentsScreenshotEnabled(false)");
});

test("an activity that it does not recognize stops the build", async () => {
  await expect(applyTo("class Other {}")).rejects.toThrow("MainActivity has changed");
});
