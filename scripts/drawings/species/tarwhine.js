import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '24,116 27,103 38,81 60,57 95,39 145,33 200,44 250,70 292,90 318,89',
  belly: '25,118 34,128 60,142 104,156 158,161 212,151 260,128 294,114 318,115',
  colours: ['#6e8088', '#aebbc0', '#d5dde0', '#e7ecec', '#f7f8f6'],
  finColour: '#aab3b2',
  scaleSize: 6.5,
  scaleContrast: 0.8,
  gloss: 0.36,
  head: {
    endX: 100,
    eye: { at: [58, 87], radius: 7.4, iris: '#e0dcc0' },
    mouth: { corner: [45, 121], lip: 3.2 },
  },
  dorsal: [
    {
      x: [104, 282],
      spines: 11,
      rays: 13,
      heights: [10, 25, 24, 18, 15, 15, 15, 12],
      lean: [16, 40, 60],
      edgeColour: '#566064',
      edgeWidth: 2,
    },
  ],
  anal: [
    {
      x: [208, 278],
      spines: 3,
      rays: 11,
      heights: [9, 18, 16, 14, 12],
      lean: [34, 60],
      colour: '#ecc84a',
    },
  ],
  tail: { shape: 'forked', length: 66, span: 100, colour: '#c3bf94' },
  pectoral: { at: [102, 114], shape: 'sickle', length: 88, angle: -5, colour: '#d4d6bf' },
  pelvic: { x: 114, length: 42, colour: '#f2c531' },
  markings: [
    {
      type: 'stripes',
      x: [102, 312],
      levels: [0.1, 0.8],
      count: 13,
      width: 2.3,
      colour: '#d9a520',
      opacity: 0.8,
    },
    {
      type: 'lines',
      paths: ['114,148 134,147 156,144'],
      width: 4,
      colour: '#f4c41c',
      edge: 'soft',
    },
  ],
});
