const { withMainActivity } = require("expo/config-plugins");

const OVERRIDE = `
  override fun onWindowFocusChanged(hasFocus: Boolean) {
    super.onWindowFocusChanged(hasFocus)
    val secure = android.view.WindowManager.LayoutParams.FLAG_SECURE
    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)
    else window.setFlags(if (hasFocus) 0 else secure, secure)
  }
`;

const CLASS_OPENING = /class MainActivity : ReactActivity\(\) \{/;

function hideInRecents(source) {
  if (source.includes(OVERRIDE)) return source;
  if (!CLASS_OPENING.test(source)) throw new Error("MainActivity has changed. Update plugins/hide-in-recents.js.");
  return source.replace(CLASS_OPENING, `$&${OVERRIDE}`);
}

/** Android pictures the app for its switcher before JavaScript can cover the screen, so the activity opts out. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = hideInRecents(mod.modResults.contents);
    return mod;
  });
