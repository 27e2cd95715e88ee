import { useState } from 'react';

import Chip from '../Chip';
import Sheet from '../Sheet';
import PinMap from './PinMap';

/** A chip for a position field that opens a full-screen map to place a pin on. */
export default function PinOnMapChip({ coordinates, isSelected, onPin }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(pinCoordinates) {
    setIsOpen(false);
    onPin(pinCoordinates);
  }

  return (
    <>
      <Chip
        label="Pin on map"
        icon="map-outline"
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Pin on Map" isFullScreen onClose={() => setIsOpen(false)}>
          <PinMap
            initialCoordinates={coordinates}
            confirmLabel="Use This Position"
            onConfirm={handleConfirm}
          />
        </Sheet>
      )}
    </>
  );
}
