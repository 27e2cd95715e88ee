import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '20,98 28,90 54,78 98,66 150,60 195,62 245,77 292,94 322,96',
  belly: '18,101 26,112 54,126 100,139 155,145 198,142 246,127 292,109 322,107',
  colours: ['#527a7c', '#a2b9b4', '#d9e0d8', '#ecebd2', '#f5efc8'],
  finColour: '#7f8d7c',
  gloss: 0.42,
  head: {
    endX: 84,
    eye: { at: [40, 92], radius: 4.8, iris: '#dfe0cc' },
    mouth: { corner: [57, 111], lip: 1.8, jawWidth: 5 },
  },
  dorsal: [
    { x: [122, 166], spines: 6, heights: [4, 6, 7], lean: [44, 52], notchDepth: 0.85 },
    { x: [174, 222], rays: 14, heights: [38, 22, 9, 6], lean: [42, 56] },
  ],
  anal: [{ x: [178, 222], rays: 14, heights: [34, 20, 9, 6], lean: [42, 56], colour: '#cfcb98' }],
  finlets: { x: [226, 298], count: 9, lowerColour: '#cfcb98' },
  tail: { shape: 'scissor', length: 62, span: 112 },
  pectoral: { at: [85, 108], shape: 'pointed', length: 36, angle: -4, colour: '#cbcb9c' },
  pelvic: { x: 92, length: 24, colour: '#ebe7bf' },
  lateralLine: { levels: [0.38, 0.4, 0.5, 0.5, 0.5, 0.5] },
  markings: [
    {
      type: 'blotches',
      at: '104,85 130,84 156,86 182,88 208,90 233,93 257,95',
      size: [6.6, 7.6],
      colour: '#3b4c55',
      opacity: 0.78,
      edge: 'slight',
    },
  ],
});
