import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '24,103 38,92 64,75 100,57 142,50 192,54 240,69 282,85 316,85',
  belly: '20,105 29,117 56,134 98,148 150,153 204,147 250,132 286,119 316,120',
  colours: ['#3b4229', '#6f7040', '#a39b62', '#cdc698', '#ece9d2'],
  finColour: '#54553a',
  scaleSize: 6.6,
  scaleContrast: 1.4,
  gloss: 0.22,
  head: {
    endX: 114,
    eye: { at: [54, 94], radius: 7.2, iris: '#b08e48' },
    mouth: { corner: [54, 118], lip: 3, jawWidth: 7.5 },
  },
  dorsal: [
    { x: [128, 202], spines: 9, heights: [10, 29, 32, 22, 13], lean: [18, 48], notchDepth: 0.36 },
    { x: [206, 262], spines: 1, rays: 10, heights: [19, 28, 27, 22, 12], lean: [36, 66] },
  ],
  anal: [{ x: [216, 260], spines: 3, rays: 8, heights: [10, 26, 29, 22, 12], lean: [30, 64] }],
  tail: { shape: 'notched', length: 64, span: 86, colour: '#494b35' },
  pectoral: { at: [113, 117], shape: 'pointed', length: 48, angle: -4, colour: '#8b8654' },
  pelvic: { x: 124, length: 42, colour: '#8b8760', tipColour: '#ffffff' },
  lateralLine: { opacity: 0.55 },
  markings: [
    {
      type: 'scaleMarks',
      x: [110, 316],
      levels: [0.05, 0.65],
      size: [0.35, 0.45],
      colour: '#2e331f',
      opacity: 0.35,
    },
  ],
});
