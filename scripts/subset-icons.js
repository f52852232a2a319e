const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");

const glyphs = require("@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json");
const subsetFont = require("subset-font");

const ALL_ICONS = require.resolve("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf");
const USED_ICONS = join(__dirname, "../assets/generated/icons.ttf");

function sourceIn(folder) {
  const files = readdirSync(folder, { recursive: true }).filter((name) => /\.tsx?$/.test(name));
  return files.map((name) => readFileSync(join(folder, name), "utf8")).join();
}

/** Writes a font of the icons that screens name. It finds only a name that is written out whole, in quotes. */
async function writeUsedIcons() {
  const source = sourceIn(join(__dirname, "../app")) + sourceIn(join(__dirname, "../components"));
  const used = [...source.matchAll(/"([a-z-]+)"/g)].flatMap(([, name]) => glyphs[name] ?? []);
  mkdirSync(dirname(USED_ICONS), { recursive: true });
  writeFileSync(USED_ICONS, await subsetFont(readFileSync(ALL_ICONS), String.fromCodePoint(...used)));
}

module.exports = { ALL_ICONS, USED_ICONS, writeUsedIcons };
