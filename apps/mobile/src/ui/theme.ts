import { createContext, use } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { useIsDark } from "@/platform/color-scheme";

const light = {
  paper: "#FDFCF9",
  kraft: "#EBE1CF",
  wash: "#F3EFE6",
  ink: "#1D1A17",
  muted: "#5F574D",
  rule: "#CFC6B7",
  edge: "#8A8073",
  accent: "#B01E2D",
  accentWash: "#FAE9E7",
  good: "#24633B",
  goodWash: "#E5F1E5",
  warn: "#7A4E00",
  warnWash: "#FBF0D5",
  scrim: "#1D1A1799",
};

export type Colors = typeof light;

const dark: Colors = {
  paper: "#161412",
  kraft: "#2B251F",
  wash: "#24201C",
  ink: "#F3EDE3",
  muted: "#B5AB9C",
  rule: "#484037",
  edge: "#857B6D",
  accent: "#FF8F8A",
  accentWash: "#38201E",
  good: "#86CF9C",
  goodWash: "#1A2B1F",
  warn: "#EDBE63",
  warnWash: "#322813",
  scrim: "#000000B3",
};

/** The colours that text and icons come in. `paper` is for use on a solid fill. */
export type Tone = "ink" | "muted" | "accent" | "good" | "warn" | "paper";

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export type Space = keyof typeof space;

export const RADIUS = 2;

// A browser draws with the fallback until the font has arrived; a phone takes one name only.
function face(name: string, fallback: string): string {
  return Platform.OS === "web" ? `${name}, ${fallback}` : name;
}

export const fonts = {
  regular: face("PlexSans", "system-ui, sans-serif"),
  bold: face("PlexSansSemiBold", "system-ui, sans-serif"),
  mono: face("PlexMono", "ui-monospace, monospace"),
};

export const typeScale = {
  display: { fontFamily: fonts.mono, fontSize: 40, lineHeight: 46, letterSpacing: -1.5 },
  quantity: { fontFamily: fonts.mono, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  figure: { fontFamily: fonts.mono, fontSize: 15, lineHeight: 22, letterSpacing: -0.2 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;

/** How wide a character of the figures' typeface is, as a share of its size. */
export const MONO_WIDTH = 0.6;

export type TextVariant = keyof typeof typeScale;

export const SIZES = {
  hand: { target: 48, scale: 1 },
  kitchen: { target: 64, scale: 1.25 },
};

export const SizeContext = createContext(SIZES.hand);

/** The least height of a control, and the factor on type and icons. */
export function useSize(): typeof SIZES.hand {
  return use(SizeContext);
}

const LAPTOP_WIDTH = 900;

export function useIsLaptop(): boolean {
  return useWindowDimensions().width >= LAPTOP_WIDTH;
}
