import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,108 32,95 58,74 96,55 140,48 190,52 240,68 284,85 316,85',
  belly: '21,112 31,123 58,138 100,150 152,154 206,147 254,131 290,118 316,119',
  colours: ['#47202a', '#7d2f34', '#b34a43', '#d97462', '#eba590'],
  finColour: '#5a242c',
  scaleSize: 6.6,
  gloss: 0.18,
  head: {
    endX: 122,
    eye: { at: [67, 84], radius: 7, iris: '#eeb82e' },
    mouth: { corner: [60, 120], lip: 4, jawWidth: 7.5, teeth: { count: 4, length: 4 } },
  },
  dorsal: [
    { x: [126, 208], spines: 10, heights: [9, 23, 23, 18, 14], lean: [22, 46] },
    {
      x: [212, 272],
      rays: 14,
      heights: [16, 21, 23, 22, 11],
      lean: [42, 68],
      edgeColour: '#2a161c',
    },
  ],
  anal: [
    {
      x: [224, 266],
      spines: 3,
      rays: 8,
      heights: [10, 25, 30, 22, 12],
      lean: [30, 64],
      tipColour: '#2a161c',
    },
  ],
  tail: { shape: 'notched', length: 66, span: 98, edgeColour: '#2a161c' },
  pectoral: { at: [121, 116], shape: 'sickle', length: 78, angle: -2, colour: '#a8403e' },
  pelvic: { x: 128, length: 44, tipColour: '#2a161c' },
  markings: [
    {
      type: 'scaleMarks',
      x: [120, 320],
      levels: [0.15, 0.9],
      size: [0.6, 0.28],
      colour: '#f3c4b4',
      opacity: 0.5,
    },
    {
      type: 'blotches',
      at: '76,108',
      size: [24, 13],
      colour: '#e59a3c',
      opacity: 0.45,
      edge: 'wide',
    },
    {
      type: 'lines',
      layer: 'top',
      paths: ['58,86 51,89 44,94'],
      width: 2.8,
      colour: '#2b1218',
      opacity: 0.9,
      edge: 'slight',
    },
    {
      type: 'filaments',
      layer: 'top',
      paths: ['122,111 148,108 176,109 199,112'],
      width: 3,
      colour: '#2a161c',
    },
  ],
});
