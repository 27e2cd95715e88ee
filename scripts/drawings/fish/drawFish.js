import { mixColours } from '../mixColours';
import {
  createBody,
  drawLateralLine,
  drawScales,
  drawSkin,
  drawVolume,
  layOutScales,
} from './body';
import { createFinlets, createMedianFins, createPairedFin, createTail, drawFin } from './fins';
import { createHead, drawEye, drawGillCover, drawMouth, drawNostrils } from './head';
import { drawMarkings } from './markings';
import { INK, clipTo, createDocument, drawGlow, drawLine, drawRim } from './svg';

const DEFAULT_LATERAL_LINE = { levels: [0.27, 0.25, 0.3, 0.42, 0.5] };

function createPelvicFin(body, { x, ...pelvic }) {
  const fin = { shape: 'triangular', angle: 38, rays: 7, flip: -1, ...pelvic };
  return createPairedFin(body.getPoint(x, 0.965), fin);
}

/**
 * Draws a fish in side view, facing left, and returns an SVG document.
 * docs/species-guide.md describes the fields of `fish`.
 */
export function drawFish(fish) {
  const { head, markings = [], scaleSize, scaleContrast = 1, gloss = 0.3, finColour } = fish;
  const body = createBody(fish);
  const headGeometry = createHead(body, head);
  const scales = scaleSize ? layOutScales(body, head.eye.at[0], scaleSize) : [];
  const cheekScales =
    scaleSize && head.isScaled !== false ? layOutScales(body, head.eye.at[0], scaleSize * 0.7) : [];
  const addColour = (fin) => ({ colour: finColour, ...fin });

  const tail = createTail(body, addColour(fish.tail));
  const medianFins = [
    tail,
    ...createMedianFins(body, 0, fish.dorsal.map(addColour)),
    ...createMedianFins(body, 1, fish.anal.map(addColour)),
    ...(fish.finlets ? createFinlets(body, addColour(fish.finlets)) : []),
  ];
  const pelvicFin = createPelvicFin(body, addColour(fish.pelvic));
  const pectoralFin = createPairedFin(fish.pectoral.at, {
    opacity: 0.86,
    ...addColour(fish.pectoral),
  });
  const silhouette = [body.outline, ...medianFins.map((fin) => fin.outline)];
  const pectoralShadow = pectoralFin.outline.map(([x, y]) => [x + 0.5, y + 1.2]);
  const drawLayer = (layerName) => drawMarkings(markings, layerName, body, scales);

  return createDocument(
    drawRim([...silhouette, pelvicFin.outline]),
    medianFins.map(drawFin),
    clipTo(
      [body.outline],
      drawSkin(body),
      drawLayer('skin'),
      clipTo([headGeometry.scaledRegion], drawScales(body, scales, scaleContrast)),
      clipTo([headGeometry.cheekRegion], drawScales(body, cheekScales, scaleContrast * 0.45)),
      drawGlow(
        tail.base.map(([x, y]) => [x + 11, y]),
        mixColours(tail.colour, INK, 0.15),
        44,
        0.85,
      ),
    ),
    clipTo(silhouette, drawLayer('fins')),
    clipTo(
      [body.outline],
      drawVolume(body, gloss),
      drawLateralLine(body, head.endX - 6, { ...DEFAULT_LATERAL_LINE, ...fish.lateralLine }),
      drawGillCover(body, headGeometry),
      drawGlow(pectoralShadow, INK, 5, 0.16),
    ),
    drawLine(body.backCurve, body.lineColour, 0.7),
    drawLine(body.bellyCurve, body.lineColour, 0.6, 0.8),
    drawFin(pelvicFin),
    drawFin(pectoralFin),
    drawMouth(body, head.mouth),
    drawNostrils(body, head.eye),
    drawEye(head.eye, body.lineColour),
    drawLayer('top'),
  );
}
