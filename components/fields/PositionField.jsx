import { useEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useCurrentPosition } from '../../context/usePosition';
import { formatCoordinates } from '../../domain/coordinates';
import {
  createPositionInput,
  describePoorAccuracy,
  hasPoorAccuracy,
  resolvePositionInput,
} from '../../domain/positionInput';
import Banner from '../Banner';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import PinOnMapChip from '../map/PinOnMapChip';
import CoordinateInputs from './CoordinateInputs';
import ExpandableRow from './ExpandableRow';
import FieldError from './FieldError';

const GPS_SUMMARIES = {
  locating: 'Finding you…',
  ready: 'Finding you…',
  unavailable: 'No GPS fix',
  undetermined: 'Location is off',
  denied: 'Location is off',
};

function GpsNotice({ input, status, onRequestAccess }) {
  if (hasPoorAccuracy(input)) {
    return <Banner tone="warning" message={describePoorAccuracy(input)} />;
  }
  if (input.coordinates || status === 'locating' || status === 'ready') return null;
  if (status === 'unavailable') {
    return (
      <Banner
        tone="warning"
        message="No GPS fix yet. You can pin the position on the map or type it."
      />
    );
  }
  return (
    <Banner
      message="Tidemark can’t see your location. Allow it, or pin or type the position."
      actionLabel="Allow"
      onAction={onRequestAccess}
    />
  );
}

/**
 * A row for a `RowGroup` that edits the form value `name`, a `PositionInput`. While that value is
 * from the GPS and has no coordinates yet, the row takes a fix and fills them in.
 */
export default function PositionField({ name = 'position', isRequired = false }) {
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { value: input, onChange } = field;
  const isFromGps = input.source === 'auto' || input.source === 'gps';
  // A restored draft keeps the fix that it was saved with: the boat may have moved since.
  const [keepsRestoredFix, setKeepsRestoredFix] = useState(input.coordinates !== null);
  const followsGps = isFromGps && !keepsRestoredFix;
  const gps = useCurrentPosition({ isEnabled: followsGps });

  useEffect(() => {
    if (!followsGps || !gps.position) return;
    setValue(name, createPositionInput(input.source, gps.position), { shouldValidate: true });
  }, [followsGps, gps.position, input.source, name, setValue]);

  const { coordinates, latError, lonError } = resolvePositionInput(input);
  const hasError = Boolean(fieldState.error);
  const hasGpsProblem = isFromGps && !coordinates && !['locating', 'ready'].includes(gps.status);
  const emptySummary = isFromGps ? GPS_SUMMARIES[gps.status] : 'Not set';

  return (
    <ExpandableRow
      icon="location-outline"
      label={input.accuracyM === null ? 'Position' : `GPS ±${Math.round(input.accuracyM)} m`}
      value={coordinates ? formatCoordinates(coordinates) : emptySummary}
      valueColor={coordinates ? 'text' : 'textMuted'}
      needsAttention={hasError || hasGpsProblem || hasPoorAccuracy(input)}
    >
      {!latError && !lonError && <FieldError message={fieldState.error?.message} />}
      {isFromGps && (
        <GpsNotice input={input} status={gps.status} onRequestAccess={gps.requestAccess} />
      )}
      <ChipRow isWrapped>
        <Chip
          label="Use GPS"
          icon="locate-outline"
          isSelected={isFromGps && coordinates !== null}
          onPress={() => {
            gps.refresh();
            setKeepsRestoredFix(false);
            onChange(createPositionInput('gps'));
          }}
        />
        <PinOnMapChip
          coordinates={coordinates}
          isSelected={input.source === 'pin'}
          onPin={(pinCoordinates) => onChange(createPositionInput('pin', pinCoordinates))}
        />
        {!isRequired && input.source !== 'none' && (
          <Chip label="Clear" onPress={() => onChange(createPositionInput('none'))} />
        )}
      </ChipRow>
      <CoordinateInputs
        input={input}
        errors={hasError ? { latError, lonError } : null}
        onChange={onChange}
      />
    </ExpandableRow>
  );
}
