import { useEffect, useEffectEvent } from 'react';

import { getRevealingCenter } from '../../domain/map/projection';

/** Moves the camera when the overlays in `padding` open over `mark`. The user may then pan it away. */
export default function useRevealedMark(mark, padding, { viewport, moveCamera }) {
  const revealMark = useEffectEvent(() => {
    const center = mark && viewport && getRevealingCenter(mark, viewport, padding);
    if (center) moveCamera({ center });
  });
  useEffect(() => revealMark(), [mark?.id, padding, viewport?.size.height]);
}
