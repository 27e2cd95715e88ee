import { drawFish } from '../fish/drawFish';

export default drawFish({
back: '25,107 36,100 60,91 94,70 138,55 195,55 250,68 292,79 316,79',
belly: '18,108 26,120 54,135 100,149 155,155 210,149 256,136 292,126 316,126',
colours: ['#5a5420', '#a08e30', '#c9b24c', '#ddd090', '#efe9cf'],
finColour: '#4a4a2a', scaleSize: 3.6, scaleContrast: 0.4, gloss: 0.14,
head: { endX: 124, eye: { at: [54, 101], radius: 4.2, iris: '#a88c3c' }, mouth: { corner: [64, 122], lip: 4.2, jawWidth: 9 } },
dorsal: [{ x: [136, 218], spines: 11, heights: [7, 15, 17, 15, 13], lean: [28, 48] }, { x: [222, 290], rays: 15, heights: [18, 28, 30, 27, 12], lean: [36, 70], edgeColour: '#f6f4e6', edgeWidth: 1.8 }],
anal: [{ x: [236, 286], rays: 13, heights: [13, 27, 32, 28, 12], lean: [32, 68], edgeColour: '#f6f4e6', edgeWidth: 1.8 }],
tail: { shape: 'rounded', length: 60, span: 80, edgeColour: '#f6f4e6', edgeWidth: 1.8 },
pectoral: { at: [122, 122], shape: 'rounded', length: 42, angle: -14, colour: '#a8984e' },
pelvic: { x: 122, length: 56, angle: 36, colour: '#dcd6b4' }, lateralLine: { opacity: 0.1 },
markings: [
{ type: 'maze', x: [84, 322], levels: [0, 0.84], count: 2000, length: 12, width: 4, colour: '#1c2012', opacity: 0.88, edge: 'ragged' },
{ type: 'spots', x: [40, 92], levels: [0.03, 0.72], count: 34, radius: [1.4, 2.8], stretch: 1.5, colour: '#1c2012', opacity: 0.8, edge: 'slight' },
],
});
