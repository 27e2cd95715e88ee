import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '24,101 38,90 64,76 104,63 150,59 200,63 250,76 288,86 320,84',
  belly: '19,104 28,115 56,129 100,140 150,144 205,139 252,126 288,117 320,119',
  colours: ['#a82c20', '#d2432a', '#e55e39', '#ee8257', '#f3a983'],
  finColour: '#c8432e',
  scaleSize: 4,
  scaleContrast: 0.55,
  gloss: 0.16,
  head: {
    endX: 118,
    eye: { at: [58, 89], radius: 5.2, iris: '#e59a4a', ringColour: '#4cc3f5' },
    mouth: { corner: [62, 116], lip: 3.6, jawWidth: 8, teeth: { count: 4, length: 3 } },
  },
  dorsal: [
    { x: [126, 196], spines: 8, heights: [9, 18, 18, 15, 13], lean: [30, 48] },
    { x: [200, 268], rays: 13, heights: [17, 26, 25, 22, 12], lean: [36, 68] },
  ],
  anal: [{ x: [222, 264], spines: 2, rays: 9, heights: [11, 27, 27, 22, 12], lean: [34, 66] }],
  tail: {
    shape: 'concave',
    length: 60,
    span: 80,
    colour: '#b53726',
    edgeColour: '#cfe6f2',
    edgeWidth: 2.4,
  },
  pectoral: { at: [117, 114], shape: 'rounded', length: 42, angle: -14, colour: '#ea8558' },
  pelvic: { x: 122, length: 38 },
  lateralLine: { opacity: 0.2 },
  markings: [
    {
      type: 'spots',
      layer: 'fins',
      x: [34, 368],
      y: [44, 127],
      count: 400,
      radius: [1.15, 1.6],
      gap: 4,
      colour: '#7fe0ff',
      ringColour: '#2f5fa8',
    },
  ],
});
