import { transformPath } from './library/paths';

// Standing part: over the collar. Small loop: under itself, under the tail, over both legs of the
// collar, under the first leg, over itself, under the tail. End: up through the small loop (UO),
// behind the standing part (U), back down through the small loop (OOU).
// The determinant is 13 with the tail inside the big loop, and would be 11 with it outside.
const TOPOLOGY = { crossings: 'O UUOOUOU UO U OOU', determinant: 13 };

const SMALL_LOOP = `70,112 100,112 130,104,-1 158,80,-1 192,60,0.5 224,82,1 226,128,1 196,158,0.5
  156,154 134,130 127,104,0.5 130,76 #smallLoop 150,44`;
const COLLAR = `226,126,-1 204,126,-1 176,128,2 140,134,2 100,142,2 #through 72,136,-1 60,112,-2
  72,86,-1 #behind 100,78,2 130,79,2 172,86,2 #tag 200,91,-1 226,93,-1`;

const loose = {
  ...TOPOLOGY,
  strands: [
    {
      path: `-10,112 30,112 ${SMALL_LOOP} 204,24 290,26 354,58 #bigLoop 368,116 324,156 #entry
        268,140,-1 ${COLLAR} 286,94,-1 #tip`,
      width: 14,
      isRope: true,
    },
  ],
};

const TIGHTENING = { scaleX: 0.68, scaleY: 0.62, shiftX: -32, shiftY: -2 };
const tight = {
  ...TOPOLOGY,
  strands: [
    {
      path: `-10,105 40,105 ${transformPath(SMALL_LOOP, TIGHTENING)} 170,46 250,32 340,46 376,100
        340,156 272,152 222,124,-1 ${transformPath(COLLAR, TIGHTENING)} 262,94,-1`,
      width: 17,
      isRope: true,
    },
  ],
};

export default [
  { layout: loose, end: 'bigLoop', highlight: ['smallLoop'], arrowEnd: 'through' },
  { layout: loose, end: 'through', highlight: ['entry'], arrowEnd: 'behind' },
  { layout: loose, end: 'behind', highlight: ['through'], arrowEnd: 'tip' },
  { layout: loose, highlight: ['behind'], arrows: ['302,94 328,94'] },
  { layout: tight, highlight: ['tag'], arrows: ['56,76 20,76', '282,94 320,94'] },
];
