export type ToneName =
  | "neutral"
  | "accent"
  | "success"
  | "warning"
  | "danger"
  | "blue"
  | "violet"
  | "teal"
  | "pink"
  | "olive"
  | "orange";

/** `solid` reaches 4.5:1 on `tint`, on cards and on the page. */
export interface Tone {
  solid: string;
  tint: string;
}

export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  hairline: string;
  controlBorder: string;
  text: string;
  /** Text and icons on a `solid` fill. */
  onSolid: string;
  backdrop: string;
  /** A `boxShadow`. Dark cards have none, because it would only blur their hairline. */
  cardShadow?: string;
  /** `accent` marks actions and selection. The named hues mark identity, and never an action. */
  tones: Record<ToneName, Tone>;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  page: "#FAF7F5",
  card: "#FFFFFF",
  hairline: "#E8DEDA",
  controlBorder: "#948689",
  text: "#2A2324",
  onSolid: "#FFFFFF",
  backdrop: "rgba(37, 26, 28, 0.45)",
  // eslint-disable-next-line no-restricted-syntax -- A box-shadow value, not text.
  cardShadow: "0 2px 10px rgba(58, 47, 43, 0.06)",
  tones: {
    neutral: { solid: "#64585A", tint: "#F1E9E5" },
    accent: { solid: "#7A3E48", tint: "#F6E3E5" },
    success: { solid: "#166534", tint: "#E5F3E8" },
    warning: { solid: "#8F4A0A", tint: "#FCEFDC" },
    danger: { solid: "#B42318", tint: "#FDEBE8" },
    blue: { solid: "#0B6298", tint: "#E4F0F8" },
    violet: { solid: "#6A43B8", tint: "#EFEAFA" },
    teal: { solid: "#0F6E66", tint: "#E2F2EF" },
    pink: { solid: "#A82672", tint: "#FBE8F2" },
    olive: { solid: "#75620A", tint: "#F6F0D6" },
    orange: { solid: "#AD4410", tint: "#FCECE2" },
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  page: "#17120F",
  card: "#221B18",
  hairline: "#3A2F2B",
  controlBorder: "#8C7B77",
  text: "#F6EEEA",
  onSolid: "#2A1519",
  backdrop: "rgba(0, 0, 0, 0.6)",
  tones: {
    neutral: { solid: "#BFAEA9", tint: "#312723" },
    accent: { solid: "#E5A3AC", tint: "#3D2A2E" },
    success: { solid: "#7FD99C", tint: "#1B3021" },
    warning: { solid: "#F3C566", tint: "#3A2C12" },
    danger: { solid: "#FF8F7D", tint: "#401E19" },
    blue: { solid: "#8CCBF0", tint: "#1B2C38" },
    violet: { solid: "#C6B5F5", tint: "#2E2540" },
    teal: { solid: "#77D6C6", tint: "#17312D" },
    pink: { solid: "#F2A3D6", tint: "#3A1F31" },
    olive: { solid: "#DCD07C", tint: "#322D14" },
    orange: { solid: "#F7B583", tint: "#3A2517" },
  },
};
