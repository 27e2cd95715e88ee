import { createSampleId } from './random';

const SAMPLE_GROUP_INDEX = 3;

// Invented sample marks, on the water in Moreton Bay. None is a real hazard or mooring.
const MARKS = [
  ['hotspot', 'Eastern ledge', -27.468, 153.345, 'Best on the last of the run-in.'],
  ['hotspot', 'Coffee rock', -27.352, 153.281, 'Anchor up-current and drift baits back.'],
  ['fish', 'Whiting bank', -27.425, 153.355, ''],
  ['fish', 'Bait school', -27.29, 153.31, ''],
  ['snag', 'Lost anchor', -27.446, 153.3334, 'Took two lures and an anchor.'],
  ['snag', 'Sunken log', -27.354, 153.283, ''],
  ['obstacle', 'Oyster racks', -27.4, 153.235, 'Covered at high tide.'],
  ['location', 'Channel turn', -27.315, 153.225, ''],
  ['mooring', 'Home pen', -27.4535, 153.196, 'Fenders on the port side.', ['pen', 2.5]],
  ['mooring', 'Lunch anchorage', -27.507, 153.362, 'Sheltered in a northerly.', ['anchorage', 4]],
  ['mooring', 'Island buoy', -27.374, 153.262, '', ['buoy', 6.5]],
];

/** Returns the sample location records and the mooring records that belong to them. */
export function createSampleMarks() {
  const locations = [];
  const moorings = [];
  for (const [index, [kind, name, lat, lon, notes, mooring]] of MARKS.entries()) {
    const id = createSampleId(SAMPLE_GROUP_INDEX, index);
    locations.push({ id, kind, name, lat, lon, notes: `Sample mark. ${notes}`.trim() });
    if (mooring) moorings.push({ id, locationId: id, type: mooring[0], depthM: mooring[1] });
  }
  return { locations, moorings };
}
