const getRecordParams = ({ id, kind }) => (kind === 'catch' ? { catchId: id } : { locationId: id });

/** Opens the detail screen of a location or a catch. */
export function openMarkDetail(navigation, mark) {
  navigation.push(mark.kind === 'catch' ? 'CatchDetail' : 'MarkDetail', getRecordParams(mark));
}

/** Returns the target of a course to a location or a catch. */
export function toCourseTarget(mark) {
  const { kind, name, lat, lon } = mark;
  return { kind, name, lat, lon, ...getRecordParams(mark) };
}
