// Draws every image in this folder: npx tsx apps/mobile/assets/draw.ts
import { palettes } from '@alumni/palette';
import sharp from 'sharp';

const { light, dark } = palettes;

/** A speech bubble with a graduate's cap cut out of it, centred in a 1024 square. */
function mark(fill: string, scale: number): string {
  return `
    <mask id="cap">
      <rect width="1024" height="1024" fill="white"/>
      <g fill="black" stroke="black" stroke-width="20" stroke-linejoin="round" stroke-linecap="round">
        <path d="M512 338 716 428 512 518 308 428Z"/>
        <path d="M394 516 512 568 630 516V584C600 632 424 632 394 584Z"/>
        <path d="M716 428V560" fill="none"/>
        <circle cx="716" cy="572" r="10"/>
      </g>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <path mask="url(#cap)" fill="${fill}" d="M372 226H652A180 180 0 0 1 832 406V556A180 180 0 0 1 652 736H486L354 836Q322 858 322 818V729A180 180 0 0 1 192 556V406A180 180 0 0 1 372 226Z"/>
    </g>`;
}

const ground = (cornerRadius: number): string => `
  <linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="${dark.accent}"/><stop offset="0.85" stop-color="${light.accent}"/>
  </linearGradient>
  <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#ground)"/>`;

const IMAGES: [name: string, pixels: number, drawing: string][] = [
  ['icon', 1024, ground(0) + mark(light.card, 1)],
  ['icon-foreground', 1024, mark(light.card, 0.7)],
  ['logo', 384, ground(260) + mark(light.card, 1)],
  ['favicon', 64, ground(220) + mark(light.card, 1.2)],
  ['notification-icon', 96, mark(light.card, 1.45)],
];

for (const [name, pixels, drawing] of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).resize(pixels).png({ compressionLevel: 9 }).toFile(`${__dirname}/${name}.png`);
}
