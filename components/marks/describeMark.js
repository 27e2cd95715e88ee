import { MARK_KINDS } from '../../config/markKinds';
import { describeMooring } from '../../domain/marks';
import { formatRelativeDate } from '../../domain/time';
import { formatWeight } from '../../domain/units';

/** Returns the line under a mark's name: 'Hotspot', 'Pen · 2.5 m deep' or 'Today · 3.5 kg'. */
export function describeMark(mark, units) {
  if (mark.mooring) return describeMooring(mark.mooring, units);
  if (!mark.caughtAt) return MARK_KINDS[mark.kind].label;
  const date = formatRelativeDate(mark.caughtAt, mark.timeZone);
  return mark.weightKg === null ? date : `${date} · ${formatWeight(mark.weightKg, units)}`;
}
