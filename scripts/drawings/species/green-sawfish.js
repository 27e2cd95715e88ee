// Seen from above, which shows the saw. The dorsal fins and the tail are turned to show their shape.
import { drawShark, mirrorPath } from '../fish/drawShark';
import { getFractions, interpolate } from '../fish/geometry';

const SKIN_COLOUR = '#7b7d4e';
const TOOTH_PAIR_COUNT = 26;
const BACK = '10,100 12,96.5 30,96 70,95.2 98,94 112,90 130,81 160,75 200,77 250,83 300,91 348,96';
const PAIRED_FINS = [
  '140,80 166,62 192,45 200,44 200,44 202,62 208,80',
  '220,82 240,69 254,65 254,65 256,76 264,87',
];
// The teeth are closer together towards the tip of the saw.
const TEETH = getFractions(TOOTH_PAIR_COUNT).map((fraction) => {
  const x = interpolate(13, 96, fraction ** 1.25);
  const y = interpolate(96.5, 94.5, fraction);
  return `${x},${y} ${x},${y - 3} ${x + 0.4},${y - 6}`;
});

export default drawShark({
  back: BACK,
  belly: mirrorPath(BACK),
  colours: ['#aaa979', SKIN_COLOUR, SKIN_COLOUR, SKIN_COLOUR, '#aaa979'],
  lineColour: '#2a2b17',
  finColour: '#858553',
  farFins: [...PAIRED_FINS, ...PAIRED_FINS.map(mirrorPath)],
  nearFins: [
    '240,100 254,86 274,76 274,76 269,90 273,100',
    '298,100 311,87 329,78 329,78 325,91 328,100',
    '342,95.5 362,86 392,70 392,70 384,92 374,114 374,114 358,109 342,104.5',
  ],
  eyes: [
    { at: [128, 91], radius: 2.2 },
    { at: [128, 109], radius: 2.2 },
  ],
  markings: [
    {
      type: 'filaments',
      layer: 'top',
      paths: [...TEETH, ...TEETH.map(mirrorPath)],
      width: 1.7,
      colour: '#efe6c4',
    },
    {
      type: 'blotches',
      layer: 'fins',
      at: '138,91 138,109',
      size: [1.4, 2.6],
      colour: '#2a2b17',
      opacity: 0.8,
    },
    {
      type: 'lines',
      layer: 'fins',
      paths: ['110,100 170,100 236,102'],
      width: 12,
      colour: '#ffffff',
      opacity: 0.18,
      edge: 'wide',
    },
  ],
});
