import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '14,102 32,93 62,82 110,75 170,73 220,77 275,89 312,97 332,97',
  belly: '13,104 32,111 65,120 115,127 175,129 222,125 275,113 312,105 332,105',
  colours: ['#234a66', '#5c8ba3', '#bccdd6', '#e1e8ec', '#f6f8f8'],
  finColour: '#4d6475',
  gloss: 0.34,
  head: {
    endX: 82,
    eye: { at: [49, 96], radius: 4.2, iris: '#d8dfdc' },
    mouth: { corner: [53, 108], lip: 1.6, jawWidth: 4, teeth: { count: 8, length: 1.8 } },
  },
  dorsal: [
    { x: [92, 178], spines: 16, heights: [15, 13, 9, 7, 3], lean: [30, 55], colour: '#2f4f75' },
    { x: [184, 216], rays: 15, heights: [31, 21, 9, 6], lean: [38, 55] },
  ],
  anal: [{ x: [194, 222], rays: 14, heights: [28, 18, 8, 5], lean: [38, 55], colour: '#b6c3cb' }],
  finlets: { x: [226, 312], count: 9, lowerColour: '#aab8c2' },
  tail: { shape: 'crescent', length: 48, span: 100, colour: '#3f5464' },
  pectoral: { at: [83, 103], shape: 'sickle', length: 38, angle: -4 },
  pelvic: { x: 92, length: 13, colour: '#d5dde2' },
  lateralLine: { levels: [0.27, 0.27, 0.3, 0.34, 0.42, 0.72, 0.62, 0.52, 0.5], opacity: 0.6 },
  markings: [
    {
      type: 'bars',
      x: [98, 304],
      levels: [0.24, 0.84],
      count: 32,
      width: 2.5,
      waviness: 1.6,
      colour: '#31495e',
      opacity: 0.72,
      edge: 'slight',
    },
  ],
});
