import Banner from '../../../components/Banner';
import { formatCatchTime } from '../../../domain/catchText';
import { createPositionInput } from '../../../domain/positionInput';
import { getDeviceTimeZone, getTimeZone } from '../../../domain/time';
import { changeCatchTime } from './changeCatchTime';

function describeOrigin({ takenAt, coordinates }) {
  if (!takenAt) return 'This photo has a position.';
  const timeZone = coordinates ? getTimeZone(coordinates) : getDeviceTimeZone();
  const time = formatCatchTime({ caughtAt: takenAt, timeZone });
  return `Photo taken: ${time}${coordinates ? ', with its position' : ''}.`;
}

/** Offers the time and position that a library photo carried. */
export default function PhotoOriginOffer({ origin, form, onApplied }) {
  const { takenAt, coordinates } = origin;
  if (!takenAt && !coordinates) return null;

  function applyOrigin() {
    if (takenAt) changeCatchTime(form, takenAt);
    if (coordinates) form.editValue('position', createPositionInput('photo', coordinates));
    onApplied();
  }

  return (
    <Banner
      icon="image"
      message={describeOrigin(origin)}
      actionLabel="Use for catch"
      onAction={applyOrigin}
    />
  );
}
