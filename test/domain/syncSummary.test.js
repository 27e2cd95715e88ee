import { describeRecordCounts, summarizeSync } from '../../domain/syncSummary';

const NOW = Date.parse('2026-03-14T06:00:00.000Z');
const REJECTION = { type: 'photo', reason: 'Storage is full.', recordCount: 2 };

function getSummary(status, backlog) {
  return summarizeSync({
    status,
    backlog: { pendingCounts: {}, rejections: [], syncedAt: NOW - 300_000, ...backlog },
    now: NOW,
  });
}

test.each([
  [{ catch: 0 }, ''],
  [{ catch: 1 }, '1 catch'],
  [{ location: 1, mooring: 1 }, '1 mark'],
  [{ catch: 1200, trip: 1, vessel: 1, photo: 1 }, '1,200 catches, 2 boat records and 1 photo'],
])('describes %j as "%s"', (counts, expected) => {
  expect(describeRecordCounts(counts)).toBe(expected);
});

test.each([
  ['idle', {}, 'Everything is backed up'],
  ['offline', {}, 'Everything is backed up'],
  ['offline', { pendingCounts: { catch: 3 } }, '3 catches waiting for signal'],
  ['offline', { syncedAt: null }, 'Waiting for signal'],
  ['idle', { pendingCounts: { catch: 1 } }, 'Backing up 1 catch'],
  ['syncing', { syncedAt: null }, 'Checking your backup'],
  ['failed', { pendingCounts: { photo: 1 } }, '1 photo not backed up yet'],
  ['idle', { rejections: [REJECTION] }, '2 photos couldn’t be backed up'],
  ['idle', { hasSkippedRecords: true }, 'Update Tidemark to see everything'],
])('phase %s with backlog %j reads "%s"', (phase, backlog, expected) => {
  expect(getSummary({ phase }, backlog).title).toBe(expected);
});

test('a first sync shows its progress', () => {
  const progress = { stage: 'pull', completedCount: 500, totalCount: 2000 };
  expect(getSummary({ phase: 'syncing', progress })).toMatchObject({
    message: '500 of 2,000',
    fraction: 0.25,
  });
});

test('a full phone is named as the cause', () => {
  const error = new Error('database or disk is full');
  expect(getSummary({ phase: 'failed', error }).message).toMatch('out of storage');
});
