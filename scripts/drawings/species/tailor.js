import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,100 34,90 62,76 105,66 160,63 215,69 265,84 298,93 320,92',
  belly: '18,103 27,114 54,127 100,137 158,140 214,134 264,120 298,111 320,112',
  colours: ['#2c6268', '#6a9fa0', '#bdd1d1', '#e0e8e7', '#f6f8f7'],
  finColour: '#748f86',
  scaleSize: 4.2,
  scaleContrast: 0.65,
  gloss: 0.36,
  head: {
    endX: 104,
    eye: { at: [51, 93], radius: 5.2, iris: '#ddd58c' },
    mouth: { corner: [56, 114], lip: 2.6, jawWidth: 7, teeth: { count: 8, length: 2.4 } },
  },
  dorsal: [
    { x: [122, 168], spines: 8, heights: [7, 14, 13, 6], lean: [34, 58] },
    { x: [176, 286], rays: 25, heights: [27, 23, 15, 11, 10, 11], lean: [40, 62] },
  ],
  anal: [
    {
      x: [188, 286],
      rays: 25,
      heights: [24, 19, 13, 10, 9, 11],
      lean: [40, 62],
      colour: '#bdc8bb',
    },
  ],
  tail: {
    shape: 'forked',
    length: 64,
    span: 94,
    colour: '#6c857a',
    edgeColour: '#26363a',
    edgeWidth: 5,
  },
  pectoral: { at: [104, 113], shape: 'pointed', length: 44, angle: -4, colour: '#aeb98e' },
  pelvic: { x: 110, length: 26, colour: '#e3e7de' },
  lateralLine: { levels: [0.3, 0.35, 0.44, 0.5, 0.5] },
  markings: [
    {
      type: 'blotches',
      layer: 'top',
      at: '105,112',
      size: [2.6, 4.4],
      colour: '#27434a',
      opacity: 0.6,
      edge: 'slight',
    },
  ],
});
