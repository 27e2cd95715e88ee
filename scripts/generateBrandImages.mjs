// Renders the app icon, the Android adaptive icon, the splash image and the back office's logo.
import sharp from 'sharp';

import { updateImage } from './updateImage.mjs';

// A map pin that holds a fish, standing on the tide line.
const MARK = `
  <path d="M512 168c-140 0-246 106-246 240 0 150 152 276 224 352a30 30 0 0 0 44 0c72-76 224-202 224-352 0-134-106-240-246-240z" fill="#FFFFFF"/>
  <path d="M346 410c40-64 96-94 156-94 52 0 92 28 118 64l58-52c8-7 18 0 15 10l-22 72 22 72c3 10-7 17-15 10l-58-52c-26 36-66 64-118 64-60 0-116-30-156-94z" fill="#0073B0"/>
  <circle cx="418" cy="394" r="15" fill="#FFFFFF"/>
  <path d="M232 826q70-56 140 0t140 0 140 0 140 0" fill="none" stroke="#44DBE9" stroke-width="40" stroke-linecap="round"/>`;
const BACKGROUND = `
  <linearGradient id="sea" x2="1" y2="1"><stop stop-color="#06283D"/><stop offset="1" stop-color="#075E8F"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#sea)"/>`;

function updateBrandImage(outputPath, content, adjust = (image) => image) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  return updateImage(outputPath, svg, () =>
    adjust(sharp(Buffer.from(svg)))
      .png()
      .toBuffer(),
  );
}

await updateBrandImage('assets/brand/icon.png', BACKGROUND + MARK, (image) => image.removeAlpha());
await updateBrandImage('server/tidemark/admin/static/logo.png', BACKGROUND + MARK, (image) =>
  image.resize(128),
);
await updateBrandImage('assets/brand/splash.png', MARK);
// Android crops an adaptive icon to its middle two thirds.
await updateBrandImage(
  'assets/brand/adaptive-icon.png',
  `<g transform="translate(174 174) scale(.66)">${MARK}</g>`,
);
