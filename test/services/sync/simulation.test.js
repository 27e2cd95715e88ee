// SYNC_SEEDS and SYNC_REAL_SERVER_SEEDS set the number of histories. See docs/sync.md.
import { createTombstone } from '../../../services/sync/mergeRecords';
import { createInProcessServer } from '../../support/createInProcessServer';
import { startRealServer } from '../../support/startRealServer';
import { createImageBytes } from '../../support/syncPhone';
import { runSimulation } from './simulation';

const START_TIME = Date.parse('2026-03-14T00:00:00.000Z');
const PAGE_SIZE = 4;

const listSeeds = (count) => Array.from({ length: Number(count) }, (_, index) => index + 1);

/** Returns the values that record `id` may end with: its latest writes, purged or not. */
function getAcceptableValues(writes, id) {
  const recordWrites = writes.filter((write) => write.id === id);
  const latestTime = recordWrites
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  const latestWrites = recordWrites.filter(({ updatedAt }) => updatedAt === latestTime);
  return [...latestWrites, ...latestWrites.filter(({ deleted }) => deleted).map(createTombstone)];
}

function expectConvergenceWithoutLoss({ writes, finalStates: [state, ...otherStates] }) {
  for (const otherState of otherStates) expect(otherState).toEqual(state);
  expect(writes.length).toBeGreaterThan(10);
  for (const id of new Set(writes.map((write) => write.id))) {
    expect(getAcceptableValues(writes, id)).toContainEqual(state.recordsById[id]);
  }
  for (const [id, bytes] of Object.entries(state.filesById)) {
    expect(bytes).toEqual(createImageBytes(id));
  }
}

describe('with the in-memory server', () => {
  test.each(listSeeds(process.env.SYNC_SEEDS ?? 20))(
    'seed %i converges without loss',
    async (seed) => {
      const clock = { time: START_TIME };
      const server = createInProcessServer({ getTime: () => clock.time, pageSize: PAGE_SIZE });
      expectConvergenceWithoutLoss(await runSimulation(server, seed, clock));
    },
  );
});

describe('with the real server', () => {
  let server;
  beforeAll(async () => {
    server = await startRealServer();
  });
  afterAll(() => server.stop());

  test.each(listSeeds(process.env.SYNC_REAL_SERVER_SEEDS ?? 1))(
    'seed %i converges without loss',
    async (seed) => {
      expectConvergenceWithoutLoss(await runSimulation(server, seed, { time: Date.now() }));
    },
  );
});
