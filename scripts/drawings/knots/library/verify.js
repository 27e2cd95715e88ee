import { samplePath } from './paths';
import { getCrossingSequence, getKnotDeterminant } from './topology';

/**
 * Throws unless the geometry of `layout` has its declared `crossings` and, if it declares one,
 * its `determinant`. Both describe the first strand. Whitespace in `crossings` is ignored.
 */
export function verifyLayout({ strands, hardware, crossings, determinant }) {
  const paths = [...strands.map(({ path }) => path), ...(hardware?.centrelines ?? [])];
  const [polyline, ...otherPolylines] = paths.map(samplePath);

  const expectedSequence = crossings.replace(/\s/g, '');
  const actualSequence = getCrossingSequence(polyline, otherPolylines);
  if (actualSequence !== expectedSequence) {
    throw new Error(`Expected crossings ${expectedSequence}, but found ${actualSequence}.`);
  }

  if (determinant === undefined) return;
  const actualDeterminant = getKnotDeterminant(polyline);
  if (actualDeterminant !== determinant) {
    throw new Error(`Expected determinant ${determinant}, but found ${actualDeterminant}.`);
  }
}
