// Seen from above, which shows the head. The dorsal fins and the tail are turned to show their shape.
import { drawShark, mirrorPath } from '../fish/drawShark';

const SKIN_COLOUR = '#7f8578';
const BACK = '40,100 44,88 62,84 90,80 130,77 175,79 225,85 275,93 312,95';
const PAIRED_FINS = [
  '98,82 112,60 132,40 148,31 148,31 142,52 136,68 140,80',
  '206,85 220,73 233,68 233,68 233,78 240,89',
];
const HEAD = `72,83 57,80 50,70 51,56 54,46 54,46 44,42 33,45 33,45 28,52 28,57 28,57 22,66 20,77 20,77
  15,86 14,94 17,100 17,100 14,106 15,114 20,123 20,123 22,134 28,143 28,143 28,148 33,155 33,155
  44,158 54,154 54,154 51,144 50,130 57,120 72,117`;
const GILL_SLITS = [82, 87, 92, 97, 102].map((x) => `${x},81 ${x + 1.5},85 ${x + 1},89`);

export default drawShark({
  back: BACK,
  belly: mirrorPath(BACK),
  colours: [SKIN_COLOUR, SKIN_COLOUR],
  lineColour: '#272b26',
  finColour: SKIN_COLOUR,
  farFins: [...PAIRED_FINS, ...PAIRED_FINS.map(mirrorPath)],
  nearFins: [
    HEAD,
    '138,100 154,84 174,69 190,63 190,63 181,80 178,94 190,100',
    '260,100 268,94 268,94 272,98 284,100',
    `304,94.7 324,87 358,68 392,54 392,54 386,67 379,74 379,74 375,72 375,72 352,88 337,103 337,103
      340,116 344,130 344,130 326,118 314,107 304,105.3`,
  ],
  eyes: [
    { at: [37, 48.5], radius: 2.4 },
    { at: [37, 151.5], radius: 2.4 },
  ],
  markings: [
    {
      type: 'blotches',
      layer: 'fins',
      at: '146,33 146,167 344,129',
      size: [11, 10],
      colour: '#23262a',
      opacity: 0.7,
      edge: 'wide',
    },
    {
      type: 'lines',
      layer: 'fins',
      paths: ['38,62 32,100 38,138', '44,102 130,106 220,105 290,102'],
      width: 8,
      colour: '#ffffff',
      opacity: 0.2,
      edge: 'wide',
    },
    {
      type: 'lines',
      layer: 'fins',
      paths: [...GILL_SLITS, ...GILL_SLITS.map(mirrorPath)],
      width: 0.8,
      colour: '#272b26',
      opacity: 0.75,
    },
  ],
});
