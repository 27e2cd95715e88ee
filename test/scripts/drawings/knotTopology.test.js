import { createHook } from '../../../scripts/drawings/knots/library/hardware';
import { samplePath } from '../../../scripts/drawings/knots/library/paths';
import { getKnotDeterminant } from '../../../scripts/drawings/knots/library/topology';
import { verifyLayout } from '../../../scripts/drawings/knots/library/verify';

/** Returns an overhand knot whose middle crossing has the depth gap `2 × middleDepth`. */
function createOverhandPath(middleDepth = 1) {
  return `0,126 162,126,1 186,120 206,132,${-middleDepth} 230,144 254,126,1 244,62 170,62
    162,126,-1 182,144 206,132,${middleDepth} 228,120 254,126,-1 320,126`;
}

function createOverhandLayout({ middleDepth, determinant = 3 }) {
  return {
    strands: [{ path: createOverhandPath(middleDepth) }],
    crossings: 'OUO UOU',
    determinant,
  };
}

/** Returns the torus knot T(2, `crossingCount`), whose determinant is `crossingCount`. */
function createTorusKnot(crossingCount) {
  return Array.from({ length: 600 }, (_, index) => {
    const angle = (2 * Math.PI * index) / 600;
    const radius = 70 + 20 * Math.cos(crossingCount * angle);
    return {
      x: radius * Math.cos(2 * angle),
      y: radius * Math.sin(2 * angle),
      depth: Math.sin(crossingCount * angle),
    };
  });
}

describe('getKnotDeterminant', () => {
  test.each([3, 5, 7, 11])('returns n for the torus knot T(2, %i)', (crossingCount) => {
    expect(getKnotDeterminant(createTorusKnot(crossingCount))).toBe(crossingCount);
  });

  test('returns 1 for an overhand knot with one crossing reversed', () => {
    expect(getKnotDeterminant(samplePath(createOverhandPath(-1)))).toBe(1);
  });
});

describe('verifyLayout', () => {
  test('rejects a reversed crossing', () => {
    expect(() => verifyLayout(createOverhandLayout({ middleDepth: -1 }))).toThrow(
      'Expected crossings OUOUOU, but found OOOUUU.',
    );
  });

  test('rejects a crossing whose strands have the same depth', () => {
    expect(() => verifyLayout(createOverhandLayout({ middleDepth: 0 }))).toThrow(/depth gap/);
  });

  test('rejects a determinant that differs from the declared one', () => {
    expect(() => verifyLayout(createOverhandLayout({ determinant: 5 }))).toThrow(
      'Expected determinant 5, but found 3.',
    );
  });

  test('rejects a line that lies on the eye of a hook without passing through it', () => {
    const layout = {
      strands: [{ path: '0,90,1 200,90,1' }],
      hardware: createHook({ x: 100, y: 100 }),
      crossings: 'OU',
    };

    expect(() => verifyLayout(layout)).toThrow('Expected crossings OU, but found OO.');
  });
});
