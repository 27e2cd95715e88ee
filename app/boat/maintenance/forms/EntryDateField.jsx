import { useWatch } from 'react-hook-form';

import DateField from '../../../../components/fields/DateField';
import { useNow } from '../../../../context/useNow';
import { getLocalDate } from '../../../../domain/time';
import BoundField from './BoundField';

/** The `date` of a fill-up or service entry, today at the latest. */
export default function EntryDateField() {
  const today = getLocalDate(useNow(), useWatch({ name: 'timeZone' }));
  return <BoundField name="date" Control={DateField} label="Date" maximumDate={today} />;
}
