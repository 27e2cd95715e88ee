import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,102 32,90 62,75 108,63 155,61 205,69 255,85 300,97 332,98',
  belly: '18,104 32,115 62,129 108,140 156,142 206,134 256,119 300,108 332,106',
  colours: ['#14233f', '#2e5078', '#a3b6c4', '#d3dce1', '#eef1f2'],
  finColour: '#2f3f56',
  gloss: 0.3,
  head: {
    endX: 102,
    eye: { at: [50, 96], radius: 5, iris: '#ced6d6' },
    mouth: { corner: [49, 110], lip: 1.8, jawWidth: 4.5 },
  },
  dorsal: [
    { x: [110, 178], spines: 13, heights: [28, 21, 10, 6, 3], lean: [26, 58], notchDepth: 0.16 },
    { x: [186, 212], rays: 13, heights: [36, 21, 8, 5], lean: [42, 54], colour: '#566474' },
  ],
  anal: [{ x: [202, 226], rays: 13, heights: [32, 19, 8, 5], lean: [42, 54], colour: '#bcc4c4' }],
  finlets: { x: [228, 310], count: 9, colour: '#d6c75a' },
  tail: { shape: 'crescent', length: 44, span: 112 },
  pectoral: { at: [103, 99], shape: 'sickle', length: 58, angle: 0, opacity: 1 },
  pelvic: { x: 110, length: 24, colour: '#7f8c9a' },
  lateralLine: { opacity: 0.2 },
  markings: [
    {
      type: 'spots',
      x: [116, 262],
      levels: [0.62, 0.92],
      count: 80,
      radius: [0.9, 1.3],
      gap: 3.8,
      stretch: 2.2,
      colour: '#ffffff',
      opacity: 0.7,
      edge: 'slight',
    },
    { type: 'lines', layer: 'top', paths: ['310,102 334,102'], width: 2.6, colour: '#17202e' },
  ],
});
