import { useState } from 'react';

import { useCurrentPosition } from '../../context/usePosition';

/**
 * The centre of a Near Me screen: the user's position, or an area that they chose. Pass the result
 * to `AreaSelector` and, while `center` is null, to `AreaPrompt`.
 * @param {object} [options]
 * @param {{ name: string, lat: number, lon: number }} [options.initialArea]
 * @param {boolean} [options.shouldPrompt] Whether to ask for the location permission.
 */
export default function useArea({ initialArea = null, shouldPrompt = true } = {}) {
  const [chosenArea, setChosenArea] = useState(initialArea);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const gps = useCurrentPosition({ shouldPrompt: shouldPrompt && !chosenArea });
  const gpsStatus = gps.status === 'undetermined' ? 'denied' : gps.status;

  return {
    mode: chosenArea ? 'chosen' : 'nearMe',
    center: chosenArea ?? gps.position,
    name: chosenArea?.name ?? null,
    position: gps.position,
    status: chosenArea ? 'ready' : gpsStatus,
    isPickerVisible,
    requestAccess: gps.requestAccess,
    selectNearMe() {
      setChosenArea(null);
      gps.refresh();
    },
    chooseArea: () => setIsPickerVisible(true),
    closePicker: () => setIsPickerVisible(false),
    selectArea: setChosenArea,
  };
}
