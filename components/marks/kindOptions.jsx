import { MARK_KINDS } from '../../config/markKinds';
import { LOCATION_KINDS } from '../../domain/marks';
import MarkIcon from './MarkIcon';

/** The kinds of location, as the `options` of an `OptionSheet`. */
export const LOCATION_KIND_OPTIONS = LOCATION_KINDS.map((kind) => ({
  value: kind,
  label: MARK_KINDS[kind].label,
  leading: <MarkIcon kind={kind} />,
}));
