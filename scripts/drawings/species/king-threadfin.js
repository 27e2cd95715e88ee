import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,104 22,97 40,89 78,77 122,67 175,66 228,75 272,87 308,87',
  belly: '29,109 42,115 70,124 110,132 165,136 215,132 262,120 288,114 308,115',
  colours: ['#6b7c7d', '#b0b6a0', '#dcd7ae', '#eae6cc', '#f7f5ea'],
  finColour: '#aaa77c',
  scaleSize: 5.4,
  gloss: 0.36,
  head: {
    endX: 96,
    eye: { at: [37, 98], radius: 4 },
    mouth: { corner: [66, 114], lip: 1.4, jawWidth: 7 },
  },
  dorsal: [
    { x: [116, 152], spines: 8, heights: [22, 38, 24, 8], lean: [24, 56], notchDepth: 0.12 },
    { x: [196, 242], rays: 13, heights: [38, 29, 17, 13, 14], lean: [34, 60] },
  ],
  anal: [
    { x: [206, 250], rays: 13, heights: [34, 26, 16, 12, 13], lean: [36, 60], colour: '#d9c66a' },
  ],
  tail: { shape: 'scissor', length: 80, span: 112, colour: '#a3a07a' },
  pectoral: { at: [98, 116], shape: 'pointed', length: 58, angle: 0, colour: '#f0b933' },
  pelvic: { x: 136, length: 30, colour: '#efcf68' },
  lateralLine: { levels: [0.32, 0.36, 0.42, 0.48, 0.52] },
  markings: [
    {
      type: 'filaments',
      layer: 'top',
      width: 1.9,
      colour: '#f7e9b8',
      paths: [
        '93,122 125,140 175,152 226,168',
        '92,124 120,145 165,161 208,177',
        '90,125 113,148 148,167 180,180',
        '88,126 105,149 128,167 150,178',
        '86,127 97,148 110,163 123,172',
      ],
    },
  ],
});
