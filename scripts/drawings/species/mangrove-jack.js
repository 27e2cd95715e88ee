import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,107 38,95 64,76 98,58 140,50 190,53 240,68 284,84 318,83',
  belly: '20,111 30,121 58,135 100,147 152,151 206,145 254,130 290,119 318,121',
  colours: ['#54271f', '#8c3d2b', '#b3583d', '#cc7c5e', '#e2ab90'],
  finColour: '#7d3027',
  scaleSize: 8,
  scaleContrast: 1.3,
  gloss: 0.2,
  head: {
    endX: 122,
    eye: { at: [66, 89], radius: 6.4, iris: '#d1733d' },
    mouth: { corner: [60, 119], lip: 3.8, jawWidth: 7.5, teeth: { count: 4, length: 4.4 } },
  },
  dorsal: [
    { x: [126, 208], spines: 10, heights: [9, 24, 24, 19, 15], lean: [22, 46] },
    { x: [212, 274], rays: 14, heights: [17, 23, 26, 24, 11], lean: [42, 70] },
  ],
  anal: [
    {
      x: [224, 268],
      spines: 3,
      rays: 8,
      heights: [10, 25, 32, 26, 12],
      lean: [30, 66],
      colour: '#6c2622',
    },
  ],
  tail: { shape: 'concave', length: 60, span: 84, colour: '#6f2b25' },
  pectoral: { at: [121, 117], shape: 'pointed', length: 66, angle: -2, colour: '#c4573f' },
  pelvic: { x: 128, length: 44, colour: '#8d2f27' },
  markings: [
    {
      type: 'scaleMarks',
      x: [118, 320],
      levels: [0.05, 0.7],
      size: [0.42, 0.45],
      colour: '#3f1a16',
      opacity: 0.45,
    },
  ],
});
