import sharp from 'sharp';

const DECK = `<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="2250">
  <rect width="3000" height="2250" fill="#2E7FA3"/><rect y="500" width="3000" height="1750" fill="#B98F5E"/>
  ${[850, 1200, 1550, 1900].map((y) => `<rect y="${y}" width="3000" height="18" fill="#6E5133"/>`).join('')}
</svg>`;

/** Draws a 3000 × 2250 JPEG of a snapper on a deck, with a position and a time in its EXIF. */
export async function createPhotoFile() {
  const fish = await sharp('server/tidemark/reference/seed/images/species/snapper.webp')
    .resize(2600)
    .toBuffer();
  const buffer = await sharp(Buffer.from(DECK))
    .composite([{ input: fish, left: 200, top: 680 }])
    .withExif({
      IFD2: { DateTimeOriginal: '2026:12:15 05:30:00' },
      IFD3: {
        GPSLatitudeRef: 'S',
        GPSLatitude: '27/1 21/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '153/1 17/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();
  return { name: 'snapper.jpg', mimeType: 'image/jpeg', buffer };
}
