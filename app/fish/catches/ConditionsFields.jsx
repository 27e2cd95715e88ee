import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import DateTimeField from '../../../components/fields/DateTimeField';
import ExpandableRow from '../../../components/fields/ExpandableRow';
import PositionField from '../../../components/fields/PositionField';
import RowGroup from '../../../components/RowGroup';
import { useNow } from '../../../context/useNow';
import {
  canAttachFix,
  getCatchMoon,
  getCatchTimeZone,
  shouldPredictTide,
} from '../../../domain/catchForm';
import { formatCatchTime } from '../../../domain/catchText';
import { createPositionInput, resolvePositionInput } from '../../../domain/positionInput';
import { getDeviceTimeZone } from '../../../domain/time';
import { changeCatchTime } from './changeCatchTime';
import MoonRow from './MoonRow';
import TideRow from './TideRow';

/** The rows of the catch form that fill themselves in: time, position, tide and moon. */
export default function ConditionsFields({ form, errors }) {
  const { initialValues, editValue, setValue } = form;
  const values = useWatch();
  const now = useNow();
  const { caughtAt, position } = values;
  const timeZone = getCatchTimeZone(values, initialValues);
  const isFixOverdue =
    position.source === 'auto' && !position.coordinates && !canAttachFix(caughtAt, now);

  useEffect(() => {
    if (isFixOverdue) setValue('position', createPositionInput('none'));
  }, [isFixOverdue, setValue]);

  return (
    <RowGroup>
      <ExpandableRow
        icon="time-outline"
        label="When"
        value={formatCatchTime({ caughtAt, timeZone })}
        needsAttention={Boolean(errors.caughtAt)}
      >
        <DateTimeField
          value={caughtAt}
          timeZone={timeZone}
          hint={timeZone === getDeviceTimeZone() ? null : 'Local time where it was caught.'}
          error={errors.caughtAt?.message}
          onChange={(time) => changeCatchTime(form, time)}
        />
      </ExpandableRow>
      <PositionField />
      <TideRow
        values={values}
        coordinates={resolvePositionInput(position).coordinates}
        timeZone={timeZone}
        isPredicted={shouldPredictTide(values, initialValues)}
        editValue={editValue}
      />
      <MoonRow
        moon={getCatchMoon(values, initialValues)}
        isManual={values.moonIsManual}
        editValue={editValue}
      />
    </RowGroup>
  );
}
