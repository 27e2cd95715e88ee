import { createBody, drawSkin } from './body';
import { parseSpline } from './geometry';
import { drawEye } from './head';
import { drawMarkings } from './markings';
import {
  WHITE,
  applyFilter,
  clipTo,
  createDocument,
  drawGlow,
  drawLine,
  drawRim,
  drawShape,
} from './svg';

/** Returns `path` reflected about y = 100, the midline of an animal that is drawn from above. */
export function mirrorPath(path) {
  return path.replace(/,([\d.]+)/g, (_, y) => `,${200 - Number(y)}`);
}

/** Draws a fin that has no rays. The outline is open at the fin's base, which gets no edge. */
function drawFleshyFin(outline, colour, lineColour) {
  return [
    drawShape(outline, colour),
    clipTo([outline], drawGlow(outline, lineColour, 12, 0.34), drawGlow(outline, WHITE, 2.5, 0.2)),
    drawLine(outline, lineColour, 0.7),
  ];
}

/**
 * Draws a shark or a shark-like ray, facing left, and returns an SVG document. `farFins` and
 * `nearFins` are spline outlines, painted behind and in front of the body.
 */
export function drawShark(shark) {
  const { finColour, eyes, markings } = shark;
  const body = createBody(shark);
  const farFins = shark.farFins.map(parseSpline);
  const nearFins = shark.nearFins.map(parseSpline);
  const silhouette = [body.outline, ...farFins, ...nearFins];
  const drawFins = (fins) => fins.map((fin) => drawFleshyFin(fin, finColour, body.lineColour));
  const drawLayer = (layerName) => drawMarkings(markings, layerName, body, []);

  return createDocument(
    drawRim(silhouette),
    drawFins(farFins),
    clipTo(
      [body.outline],
      drawSkin(body),
      applyFilter(
        'wide',
        nearFins.map((fin) => drawLine([fin[0], fin.at(-1)], finColour, 11)),
      ),
      drawGlow(body.backCurve, body.lineColour, 12, 0.34),
      drawGlow(body.bellyCurve, body.lineColour, 12, 0.34),
    ),
    drawLine(body.backCurve, body.lineColour, 0.7),
    drawLine(body.bellyCurve, body.lineColour, 0.7),
    drawFins(nearFins),
    clipTo(silhouette, drawLayer('fins')),
    drawLayer('top'),
    eyes.map((eye) => drawEye(eye, body.lineColour)),
  );
}
