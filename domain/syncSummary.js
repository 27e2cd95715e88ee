import { describeError } from './errors';
import { formatCount, formatNumber, joinPhrases } from './text';
import { formatAge } from './time';

// A shorter transfer of records is over before its progress could be read.
const MIN_RECORDS_FOR_PROGRESS = 50;

const PROGRESS_TITLES = {
  push: 'Backing up your log',
  pull: 'Downloading your log',
  upload: 'Backing up photos',
  download: 'Downloading photos',
};

function sumValues(counts) {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

/** Names counts by record type in the user's words: '3 catches and 1 photo'. '' if all are 0. */
export function describeRecordCounts(countsByType) {
  const { catch: catches = 0, location = 0, mooring = 0, photo = 0, ...boatCounts } = countsByType;
  const phrases = [
    [catches, 'catch', 'catches'],
    // A mooring is a location with a second record.
    [Math.max(location, mooring), 'mark'],
    [sumValues(boatCounts), 'boat record'],
    [photo, 'photo'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, singular, plural]) => formatCount(count, singular, plural));
  return joinPhrases(phrases);
}

function addRejectionCounts(countsByType, rejections) {
  const counts = { ...countsByType };
  for (const { type, recordCount } of rejections) counts[type] = (counts[type] ?? 0) + recordCount;
  return counts;
}

/** Names everything in `backlog` that exists only on this phone, or returns ''. */
export function describeUnsyncedRecords({ pendingCounts, rejections }) {
  return describeRecordCounts(addRejectionCounts(pendingCounts, rejections));
}

function summarizeProgress({ stage, completedCount, totalCount }) {
  const isPhotoStage = stage === 'upload' || stage === 'download';
  if (totalCount < (isPhotoStage ? 2 : MIN_RECORDS_FOR_PROGRESS)) return null;
  return {
    state: 'syncing',
    title: PROGRESS_TITLES[stage],
    message: `${formatNumber(completedCount)} of ${formatNumber(totalCount)}`,
    fraction: completedCount / totalCount,
  };
}

function summarizeInterruption({ phase, error }, backlog) {
  const pendingText = describeRecordCounts(backlog.pendingCounts);
  if (phase === 'failed') {
    return {
      state: 'failed',
      title: pendingText ? `${pendingText} not backed up yet` : 'Couldn’t check your backup',
      message: describeError(
        error,
        'The backup server isn’t answering. Your log is safe on this phone.',
      ),
    };
  }
  if (pendingText) {
    const message = 'Saved on this phone. Backup carries on by itself when you’re back in range.';
    return { state: 'offline', title: `${pendingText} waiting for signal`, message };
  }
  if (backlog.syncedAt === null || backlog.downloadCount > 0) {
    const message = 'The rest of your log downloads when you’re back in range.';
    return { state: 'offline', title: 'Waiting for signal', message };
  }
  return null;
}

/**
 * Says in the user's words how the log stands with its backup.
 * @param {import('../services/sync/syncEngine').SyncStatus} status
 * @param {import('../services/sync/backlog').Backlog} backlog
 * @returns {{ state: 'synced' | 'syncing' | 'offline' | 'failed' | 'expired' | 'outdated',
 *   title: string, message: string, fraction?: number }}
 */
export function summarizeSync({ status, backlog, isSessionExpired, now = Date.now() }) {
  if (isSessionExpired) {
    const unsyncedText = describeUnsyncedRecords(backlog);
    const message = `Your log is safe on this phone${unsyncedText && `, with ${unsyncedText} waiting`}.`;
    return { state: 'expired', title: 'Sign in again to keep backing up', message };
  }

  const progressSummary = status.progress && summarizeProgress(status.progress);
  if (progressSummary) return progressSummary;

  const isInterrupted = status.phase === 'offline' || status.phase === 'failed';
  const interruptionSummary = isInterrupted && summarizeInterruption(status, backlog);
  if (interruptionSummary) return interruptionSummary;

  const pendingText = describeRecordCounts(backlog.pendingCounts);
  if (pendingText || backlog.syncedAt === null) {
    const title = pendingText ? `Backing up ${pendingText}` : 'Checking your backup';
    return { state: 'syncing', title, message: 'You can keep using Tidemark.' };
  }
  if (backlog.rejections.length > 0) {
    const title = `${describeUnsyncedRecords(backlog)} couldn’t be backed up`;
    return { state: 'failed', title, message: backlog.rejections[0].reason };
  }
  if (backlog.hasSkippedRecords) {
    const message = 'Another phone saved records that this version can’t show.';
    return { state: 'outdated', title: 'Update Tidemark to see everything', message };
  }
  const message = `Last checked ${formatAge(now - backlog.syncedAt)}`;
  return { state: 'synced', title: 'Everything is backed up', message };
}
