// Renders the app icons and the splash image from the design tokens: npm run render:icons
import { chromium } from "@playwright/test";

import { facePaths } from "@/components/luna/face-paths";
import { createLaunchOptions } from "@/test/browser/launch-options";
import { gradients, palettes } from "@/theme.config";

const IMAGE_SIZE = 1024;

function defineGradient(name: keyof typeof gradients): string {
  const { colors, locations, end } = gradients[name];
  const stops = colors.map((color, index) => `<stop offset="${locations[index]}" stop-color="${color}"/>`);
  return `<linearGradient id="${name}" x2="${end.x}" y2="${end.y}">${stops.join("")}</linearGradient>`;
}

function drawFace(color: string): string {
  return `<path d="${facePaths.smilingEyes}" fill="none" stroke="${color}" stroke-width="5" stroke-linecap="round"/>
    <path d="${facePaths.openMouth}" fill="${color}"/>`;
}

function drawCircle(radius: number, fill: string, attributes = ""): string {
  return `<circle cx="50" cy="50" r="${radius}" fill="${fill}" ${attributes}/>`;
}

const background = drawCircle(200, gradients.night.colors[0]);
const halos =
  drawCircle(78, palettes.dark.secondary, 'opacity="0.12"') + drawCircle(64, palettes.dark.secondary, 'opacity="0.2"');
const highlight =
  '<ellipse cx="31" cy="18" rx="14" ry="6.5" transform="rotate(-33 31 18)" fill="white" opacity="0.3"/>';
const orb = defineGradient("orb") + drawCircle(50, "url(#orb)") + highlight + drawFace("white");
const silhouette = `<mask id="face">${drawCircle(50, "white")}${drawFace("black")}</mask>${drawCircle(50, "white", 'mask="url(#face)"')}`;

// The orb is 100 units wide. Android crops an adaptive icon to its central 61%.
const images = [
  { name: "icon", content: background + halos + orb, margin: 22 },
  { name: "adaptive-icon", content: halos + orb, margin: 55 },
  { name: "monochrome-icon", content: silhouette, margin: 60 },
  { name: "notification-icon", content: silhouette, margin: 6 },
  { name: "splash-icon", content: halos + orb, margin: 30 },
];

async function main() {
  const browser = await chromium.launch(createLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, content, margin } of images) {
    const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(" ");
    await page.setContent(`<svg style="position: fixed; inset: 0" viewBox="${viewBox}">${content}</svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
