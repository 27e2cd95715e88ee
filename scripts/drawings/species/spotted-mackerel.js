import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '16,102 32,93 60,82 108,73 168,70 218,74 272,88 310,97 330,97',
  belly: '15,104 32,112 62,122 112,130 172,133 220,128 272,114 310,105 330,105',
  colours: ['#22566e', '#6a9fae', '#c5d5da', '#e3eaec', '#f6f8f8'],
  finColour: '#506a7a',
  gloss: 0.36,
  head: {
    endX: 78,
    eye: { at: [45, 96], radius: 4.4, iris: '#d8dfdc' },
    mouth: { corner: [48, 108], lip: 1.6, jawWidth: 4, teeth: { count: 8, length: 1.5 } },
  },
  dorsal: [
    {
      x: [86, 182],
      spines: 21,
      heights: [16, 14, 11, 8, 4],
      lean: [30, 55],
      notchDepth: 0.2,
      colour: '#1d2f5a',
    },
    { x: [187, 220], rays: 15, heights: [29, 20, 9, 6], lean: [38, 55] },
  ],
  anal: [{ x: [194, 224], rays: 14, heights: [26, 17, 8, 5], lean: [38, 55], colour: '#c3ced4' }],
  finlets: { x: [228, 310], count: 9, lowerColour: '#b4c1c9' },
  tail: { shape: 'crescent', length: 52, span: 104, colour: '#445c6c' },
  pectoral: { at: [79, 103], shape: 'sickle', length: 36, angle: -4, colour: '#2f4470' },
  pelvic: { x: 88, length: 13, colour: '#d5dde2' },
  lateralLine: { levels: [0.26, 0.29, 0.38, 0.52, 0.5] },
  markings: [
    {
      type: 'spots',
      x: [92, 306],
      levels: [0.32, 0.63],
      count: 64,
      radius: [1.9, 2.6],
      gap: 2.6,
      colour: '#26394d',
      opacity: 0.85,
    },
  ],
});
