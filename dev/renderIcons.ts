import { join } from "node:path";
import { chromium } from "@playwright/test";
import { BRAND_STONES } from "../mobile/src/theme/brand";
import { DARK_PALETTE, LIGHT_PALETTE } from "../mobile/src/theme/palettes";
import { findChromium } from "./chromium";

const OUTPUT_DIRECTORY = join(__dirname, "../mobile/assets");
const WHITE = "#FFFFFF";

interface IconSpec {
  fileName: string;
  size: number;
  color: string;
  /** The share of the image that the mark covers. */
  scale: number;
  background?: string;
}

const ICONS: IconSpec[] = [
  {
    fileName: "icon.png",
    size: 1024,
    color: WHITE,
    scale: 0.7,
    background: LIGHT_PALETTE.tones.accent.solid,
  },
  // Android crops an adaptive icon to a circle of 61% of its width.
  { fileName: "adaptive-icon.png", size: 1024, color: WHITE, scale: 0.46 },
  { fileName: "notification-icon.png", size: 96, color: WHITE, scale: 1 },
  { fileName: "splash-light.png", size: 512, color: LIGHT_PALETTE.tones.accent.solid, scale: 1 },
  { fileName: "splash-dark.png", size: 512, color: DARK_PALETTE.tones.accent.solid, scale: 1 },
];

function renderIconHtml({ size, color, scale, background = "transparent" }: IconSpec): string {
  const stones = BRAND_STONES.map(
    ({ cx, cy, rx, ry, opacity }) =>
      `<ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" opacity="${opacity}"/>`,
  );
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg width="${size * scale}" viewBox="0 0 100 100" fill="${color}">${stones.join("")}</svg></body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(renderIconHtml(icon));
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, icon.fileName), omitBackground: !icon.background });
  }
  await browser.close();
}

void renderIcons();
