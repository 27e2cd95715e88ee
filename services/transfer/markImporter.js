import { createGpxParser } from '../../domain/gpx';
import { formatCount } from '../../domain/text';
import { InvalidFileError } from '../../domain/transfer/errors';
import { convertGpxPoint, createMarkIndex } from '../../domain/transfer/markImport';
import { forEachPage } from '../database/pages';
import { forEachBatch, ignoreProgress, scaleProgress } from './progress';
import { readTextChunks } from './readText';

/**
 * @typedef {object} PointPreview What importing the waypoints, or the route points, would do.
 * @property {number} pointCount
 * @property {import('../../domain/transfer/markImport').MarkCandidate[]} candidates
 * @property {number} duplicateCount
 *
 * @typedef {object} MarkPreview
 * @property {PointPreview} waypoints
 * @property {PointPreview} routePoints
 * @property {number} trackPointCount
 * @property {{ title: string, reason: string }[]} skipped
 */

const BATCH_SIZE = 500;
const NOT_TEXT_MESSAGE =
  'This is not a GPX file in UTF-8 text. Export your waypoints as GPX, and unzip the file if it ' +
  'came zipped.';

function assertHasPoints({ waypoints, routePoints, trackPointCount, invalidPoints }) {
  if (waypoints.length + routePoints.length + invalidPoints.length > 0) return;
  const content =
    trackPointCount > 0
      ? `holds only a track of ${formatCount(trackPointCount, 'point')}, the line that a boat travelled`
      : 'holds no waypoints, routes or tracks';
  throw new InvalidFileError(
    `This file ${content}. On your chartplotter, export your waypoints and choose that file.`,
  );
}

/** Imports the points of a GPX file as locations. */
export function createMarkImporter({ documents, database, importHistory }) {
  async function loadMarkIndex(reportProgress) {
    const markIndex = createMarkIndex();
    const sql = 'SELECT rowid AS rowNumber, name, lat, lon FROM locations WHERE deleted = 0';
    await forEachPage(database.getAll, sql, ['rowNumber'], (marks) => {
      marks.forEach(markIndex.addSavedMark);
      return reportProgress(0);
    });
    return markIndex;
  }

  return {
    /** @returns {Promise<MarkPreview>} Rejects with InvalidFileError. Changes nothing. */
    async preview(file, reportProgress = ignoreProgress) {
      const parser = createGpxParser();
      await readTextChunks(documents, file, {
        onChunk: parser.write,
        notTextMessage: NOT_TEXT_MESSAGE,
        reportProgress: scaleProgress(reportProgress, 0, 0.9),
      });
      const document = parser.end();
      assertHasPoints(document);

      const reportSorting = scaleProgress(reportProgress, 0.9, 0.9);
      const markIndex = await loadMarkIndex(reportSorting);
      const now = new Date().toISOString();
      const skipped = document.invalidPoints.map(({ lineNumber, name, reason }) => ({
        title: name || `Line ${lineNumber}`,
        reason,
      }));

      async function previewPoints(points, firstNumber) {
        const result = { pointCount: points.length, candidates: [], duplicateCount: 0 };
        await forEachBatch(points, BATCH_SIZE, reportSorting, (batch, startIndex) =>
          batch.forEach((point, index) => {
            const pointNumber = firstNumber + startIndex + index;
            const { candidate, reason } = convertGpxPoint(point, pointNumber, markIndex, now);
            if (candidate) result.candidates.push(candidate);
            else if (reason) skipped.push({ title: `Point ${pointNumber}`, reason });
            else result.duplicateCount += 1;
          }),
        );
        return result;
      }

      return {
        waypoints: await previewPoints(document.waypoints, 1),
        routePoints: await previewPoints(document.routePoints, document.waypoints.length + 1),
        trackPointCount: document.trackPointCount,
        skipped,
      };
    },

    /**
     * Saves `candidates` in one transaction.
     * @param {Record<string, string>} kindsByGroup The kinds that the user chose, by group key.
     */
    save(file, candidates, kindsByGroup = {}, reportProgress = ignoreProgress) {
      const locations = candidates.map(({ groupKey, location }) => ({
        ...location,
        kind: kindsByGroup[groupKey] ?? location.kind,
      }));
      return importHistory.saveImport('location', file.name, locations, reportProgress);
    },
  };
}
