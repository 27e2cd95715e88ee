import sharp from 'sharp';

const SCENE = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6FB4E0"/><stop offset="1" stop-color="#FBE7C6"/></linearGradient>
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#5AAEC0"/><stop offset="1" stop-color="#0F5878"/></linearGradient>
  <rect width="400" height="130" fill="url(#sky)"/>
  <path d="M0 130V108Q40 84 90 104T190 130ZM290 130Q340 104 400 112V130Z" fill="#4C7562"/>
  <rect y="130" width="400" height="170" fill="url(#sea)"/>
  <path d="M30 160h60M290 152h70M60 215h70M300 240h60M120 275h90" stroke="#FFFFFF" stroke-opacity="0.3" stroke-width="2" stroke-linecap="round"/>
  <ellipse cx="230" cy="222" rx="50" ry="9" fill="#0A4560" fill-opacity="0.6"/>
  <circle cx="230" cy="160" r="8" fill="none" stroke="#46515A" stroke-width="4"/>
  <path d="M196 218a38 38 0 1 1 68 0q-34 9-68 0Z" fill="#F7C531"/>
  <path d="M192 196q38 10 76 0v10q-38 10-76 0Z" fill="#1E5FA8"/>`;

/** Draws a JPEG of a mooring buoy in a bay, `zoom` times closer to the buoy. */
export async function createMooringPhotoFile(zoom) {
  const viewBox = [230 - 230 / zoom, 200 - 200 / zoom, 400 / zoom, 300 / zoom].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="${viewBox}">${SCENE}</svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { name: 'buoy.jpg', mimeType: 'image/jpeg', buffer };
}
