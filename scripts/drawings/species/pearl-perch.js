import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '26,101 38,88 62,67 96,48 138,40 188,45 238,63 282,84 318,84',
  belly: '20,102 27,117 54,139 98,156 150,161 204,153 252,135 290,120 318,121',
  colours: ['#7d8484', '#b4b6b0', '#d8d8d2', '#e8e7e3', '#f7f6f3'],
  finColour: '#bcbcb4',
  scaleSize: 6.6,
  gloss: 0.4,
  head: {
    endX: 124,
    eye: { at: [62, 86], radius: 11, iris: '#dcdcc8' },
    mouth: { corner: [62, 124], lip: 3.2, jawWidth: 11 },
  },
  dorsal: [
    { x: [140, 204], spines: 8, heights: [5, 11, 16, 19, 21], lean: [28, 42] },
    { x: [208, 274], rays: 12, heights: [28, 38, 28, 20, 12], lean: [40, 66] },
  ],
  anal: [{ x: [218, 272], spines: 3, rays: 9, heights: [8, 23, 28, 21, 12], lean: [32, 64] }],
  tail: { shape: 'concave', length: 62, span: 90, colour: '#a4a6a0' },
  pectoral: { at: [124, 117], shape: 'pointed', length: 54, angle: -4, colour: '#d6d2c2' },
  pelvic: { x: 124, length: 36, colour: '#e4e2da' },
  markings: [
    {
      type: 'scaleMarks',
      x: [110, 316],
      levels: [0.06, 0.66],
      size: [0.32, 0.32],
      colour: '#96733a',
      opacity: 0.7,
    },
    {
      type: 'patch',
      layer: 'top',
      outline: '111,71 120,69 129,78 131,92 125,96 119,84 111,71',
      colour: '#20222c',
    },
    {
      type: 'lines',
      layer: 'top',
      paths: ['119,73 125,79 127,88'],
      width: 1.4,
      colour: '#c5cbe0',
      opacity: 0.7,
      edge: 'slight',
    },
    {
      type: 'blotches',
      layer: 'fins',
      at: '272,80',
      size: [4, 3.4],
      colour: '#20222c',
      opacity: 0.8,
      edge: 'slight',
    },
  ],
});
