import { useState } from 'react';

import Button from '../../../components/Button';
import DateField from '../../../components/fields/DateField';
import Sheet from '../../../components/Sheet';

// The years for which the sun's and the moon's positions are accurate.
const MIN_DATE = '1901-01-01';
const MAX_DATE = '2099-12-31';

function DateForm({ initialDate, onSubmit }) {
  const [date, setDate] = useState(initialDate);
  const isInRange = date >= MIN_DATE && date <= MAX_DATE;
  return (
    <>
      <DateField
        label="Date"
        value={date}
        maximumDate={MAX_DATE}
        error={isInRange ? undefined : 'Pick a date from 1901 to 2099'}
        onChange={setDate}
      />
      <Button label="Show This Day" isDisabled={!isInRange} onPress={() => onSubmit(date)} />
    </>
  );
}

/** Picks the almanac's date, 'YYYY-MM-DD'. */
export default function DateSheet({ initialDate, onSelect, onClose }) {
  function handleSubmit(date) {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title="Go to a Date" onClose={onClose}>
      <DateForm initialDate={initialDate} onSubmit={handleSubmit} />
    </Sheet>
  );
}
