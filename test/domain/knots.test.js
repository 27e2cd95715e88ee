import { getKnotLabels, groupKnots } from '../../domain/knots';

const createKnot = (name, values) => ({
  name,
  category: 'fishing',
  line: 'mono',
  order: 0,
  tags: [],
  ...values,
});
const getNames = (groups) => groups.map(({ knots }) => knots.map(({ name }) => name));

describe('groupKnots', () => {
  test('orders the groups mono, braid, terminal, then no line', () => {
    const knots = [null, 'terminal', 'braid', 'mono'].map((line) => createKnot('Knot', { line }));

    expect(groupKnots(knots, 'fishing').map(({ line }) => line)).toEqual([
      'mono',
      'braid',
      'terminal',
      null,
    ]);
  });

  test('sorts a group by order, then by name', () => {
    const knots = [createKnot('C', { order: 2 }), createKnot('B', { order: 2 }), createKnot('D')];

    expect(getNames(groupKnots(knots, 'fishing'))).toEqual([['D', 'B', 'C']]);
  });
});

describe('getKnotLabels', () => {
  test('omits the line of a boating knot', () => {
    const knot = createKnot('Bowline', { category: 'boating', line: null, tags: ['Loop'] });

    expect(getKnotLabels(knot)).toEqual(['Boating', 'Loop']);
  });

  test('omits a tag that repeats the line', () => {
    expect(getKnotLabels(createKnot('Clinch', { tags: ['Mono'] }))).toEqual(['Fishing', 'Mono']);
  });
});
