import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '24,106 29,94 48,74 82,56 130,46 185,48 238,64 282,84 314,85',
  belly: '25,108 32,119 54,135 96,150 150,156 205,151 252,134 288,119 314,119',
  colours: ['#3b3f3a', '#6c6f63', '#989a8c', '#bdbeb1', '#dedfd4'],
  finColour: '#585b52',
  scaleSize: 5.6,
  gloss: 0.22,
  head: {
    endX: 90,
    eye: { at: [53, 90], radius: 5.8, iris: '#c8b878' },
    mouth: { corner: [39, 110], lip: 3.2 },
  },
  dorsal: [
    {
      x: [104, 278],
      spines: 15,
      rays: 11,
      heights: [8, 17, 19, 19, 18, 21, 21, 13],
      lean: [26, 42, 62],
      notchDepth: 0.22,
    },
  ],
  anal: [{ x: [212, 274], spines: 3, rays: 12, heights: [10, 28, 26, 20, 12], lean: [32, 62] }],
  tail: { shape: 'notched', length: 68, span: 100 },
  pectoral: { at: [93, 113], shape: 'pointed', length: 50, angle: -2, colour: '#93937c' },
  pelvic: { x: 112, length: 38, colour: '#8d8e7f' },
  markings: [
    {
      type: 'bars',
      x: [98, 284],
      levels: [0, 0.8],
      count: 11,
      width: 5.4,
      colour: '#20231f',
      opacity: 0.75,
      edge: 'slight',
    },
  ],
});
