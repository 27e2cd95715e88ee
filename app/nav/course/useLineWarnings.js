import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import useCoastline from '../../../components/map/useCoastline';
import { useLogQuery, useReferenceQuery } from '../../../context/queries';
import { useAnchorPoint } from '../../../context/useAnchorPoint';
import {
  findHazardsAhead,
  findAreaCrossing,
  getLineBounds,
  HAZARD_KINDS,
} from '../../../domain/courseLine';

const RELOAD_DISTANCE_KM = 0.5;
// Wider than the reload distance plus the hazard corridor, so no hazard is missed between reloads.
const QUERY_MARGIN_KM = 1;
const CROSSING_CHECK_DISTANCE_KM = 0.05;
const NO_ITEMS = [];

/**
 * Finds what lies on the line from `position` to `target`; either may be null.
 * @returns {{ nearbyHazards: object[], hazardsAhead: object[], landCrossing: object | null,
 *   noEntryCrossing: object | null, hasFailed: boolean }} `nearbyHazards` are those to draw, and
 *   `hazardsAhead` those to warn of.
 */
export default function useLineWarnings(position, target) {
  const queryOrigin = useAnchorPoint(position, RELOAD_DISTANCE_KM);
  const crossingOrigin = useAnchorPoint(position, CROSSING_CHECK_DISTANCE_KM);
  const bounds = useMemo(
    () => queryOrigin && target && getLineBounds(queryOrigin, target, QUERY_MARGIN_KM),
    [queryOrigin, target],
  );
  const options = { enabled: Boolean(bounds), placeholderData: keepPreviousData };

  const hazardQuery = useLogQuery(
    ['courseHazards', bounds],
    ({ locations }) => locations.findInBounds(bounds, { kinds: HAZARD_KINDS }),
    options,
  );
  const landQuery = useCoastline(bounds);
  const zoneQuery = useReferenceQuery(
    ['noEntryZones', bounds],
    async ({ reference }) =>
      (await reference.getInBounds('zones', bounds)).filter(({ kind }) => kind === 'no-entry'),
    { ...options, structuralSharing: false },
  );

  const noEntryZones = zoneQuery.data ?? NO_ITEMS;
  const hazards = hazardQuery.data ?? NO_ITEMS;
  const landTiles = landQuery.data ?? NO_ITEMS;
  const nearbyHazards = useMemo(
    () => hazards.filter(({ id }) => id !== target?.locationId),
    [hazards, target],
  );
  const landCrossing = useMemo(
    () => crossingOrigin && target && findAreaCrossing(crossingOrigin, target, landTiles),
    [crossingOrigin, target, landTiles],
  );
  const noEntryCrossing = useMemo(
    () => crossingOrigin && target && findAreaCrossing(crossingOrigin, target, noEntryZones),
    [crossingOrigin, target, noEntryZones],
  );

  return {
    nearbyHazards,
    hazardsAhead: position && target ? findHazardsAhead(position, target, nearbyHazards) : NO_ITEMS,
    landCrossing,
    noEntryCrossing,
    hasFailed: hazardQuery.isError || landQuery.isError || zoneQuery.isError,
  };
}
