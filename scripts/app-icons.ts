// Draws the app's icons from its mark: node scripts/app-icons.ts
import { mkdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const ASSETS = new URL("../apps/mobile/assets/", import.meta.url);
const MARK = new URL("../apps/mobile/src/ui/logo-paths.ts", import.meta.url);
const { DOCKET, LOAF, SCORES }: Record<string, string> = await import(MARK.href);

/** `margin` is in the units of the mark, which is 48 wide. */
async function draw(name: string, pixels: number, margin: number, ground = "none"): Promise<void> {
  const side = 48 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">
    <rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" fill="${ground}"/>
    <path d="${DOCKET}" fill="#FDFCF9"/><path d="${LOAF}" fill="#B01E2D"/>
    <path d="${SCORES}" stroke="#FDFCF9" stroke-width="1.8" stroke-linecap="round"/></svg>`;
  await sharp(Buffer.from(svg)).toFile(fileURLToPath(new URL(name, ASSETS)));
}

mkdirSync(ASSETS, { recursive: true });
await draw("icon.png", 1024, 9, "#B01E2D");
await draw("mark.png", 1024, 22);
