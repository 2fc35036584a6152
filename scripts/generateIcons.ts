import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './projectDirectory';

const ASSETS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
const BACKGROUND = '<use href="#background" />';
// The outline separates the tile from the dark theme's background, which has the same gradient.
const ROUNDED_BACKGROUND =
  '<rect x="6" y="6" width="1012" height="1012" rx="230" fill="url(#night)" stroke="#4c4a8f" stroke-width="12" />';
/** An Android launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

function drawBookmark(scale: number): string {
  return `<use href="#bookmark" transform="translate(512 512) scale(${scale}) translate(-512 -512)" />`;
}

const IMAGES = [
  { fileName: 'icon.png', width: 1024, content: BACKGROUND + drawBookmark(1) },
  { fileName: 'adaptive-icon-background.png', width: 432, content: BACKGROUND },
  // A single colour on transparency, so it is also the monochrome layer.
  { fileName: 'adaptive-icon-foreground.png', width: 432, content: drawBookmark(ADAPTIVE_ICON_SCALE) },
  { fileName: 'notification-icon.png', width: 96, content: drawBookmark(1.4) },
  { fileName: 'splash-icon.png', width: 384, content: ROUNDED_BACKGROUND + drawBookmark(1) },
];

const sourceSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');

for (const { fileName, width, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><defs>${sourceSvg}</defs>${content}</svg>`;
  const renderer = new Resvg(svg, { fitTo: { mode: 'width', value: width }, font: { loadSystemFonts: false } });
  writeFileSync(path.join(ASSETS_DIRECTORY, fileName), renderer.render().asPng());
  console.log(`Wrote assets/${fileName}`);
}
