const NAVY = "#0F2A42";
const GOLD = "#D4A843";

/** Every text color keeps a contrast of 4.5 or more on the surfaces that it is used on. */
export const LIGHT = {
  page: "#f3f4f6",
  surface: "#ffffff",
  /** Equations and other insets on a surface. */
  inset: "#f3f4f6",
  /** Totals, icon squares and notices. */
  tint: "#FBF5E6",
  dangerTint: "#FEF2F2",
  rule: "#e5e7eb",
  /** The edge of a field or an unselected choice. */
  outline: "#858D9A",
  scrim: "rgba(6, 16, 26, 0.6)",

  ink: "#1f2937",
  muted: "#565E6C",
  accent: "#7A5C0F",
  danger: "#B91C1C",
  success: "#166534",

  header: NAVY,
  navy: NAVY,
  navyRule: "#2C455B",
  onNavy: "#ffffff",
  mutedOnNavy: "#CBD5E1",
  gold: GOLD,
  onGold: NAVY,
  /** A selected choice, and the first series of a chart. */
  strong: NAVY,
  onStrong: "#ffffff",
  chartBlue: "#4F86B5",
  chartGray: "#9AA3B0",
  chartGreen: "#3E9463",
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;

export const DARK: Palette = {
  ...LIGHT,
  page: "#0a0a0a",
  surface: "#161616",
  inset: "#212121",
  tint: "#272216",
  dangerTint: "#2A1616",
  rule: "#2b2b2b",
  outline: "#71717a",
  scrim: "rgba(0, 0, 0, 0.75)",

  ink: "#e5e7eb",
  muted: "#a1a1aa",
  accent: "#E0B84F",
  danger: "#f87171",
  success: "#4ade80",

  header: "#111111",
  strong: "#C9D8E6",
  onStrong: NAVY,
  chartGray: "#6B7280",
};
