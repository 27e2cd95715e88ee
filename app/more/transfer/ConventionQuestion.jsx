import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SegmentedControl from '../../../components/SegmentedControl';
import { parseDateCell } from '../../../domain/catchCsv/dates';
import { formatCalendarDate } from '../../../domain/time';

function describeDate(example, dateOrder, orderLabel) {
  const day = parseDateCell(example, dateOrder);
  return day ? formatCalendarDate(day.date, 'd MMMM yyyy') : orderLabel;
}

const QUESTIONS = {
  dateOrder: {
    getTitle: (example) => `Which date is “${example}”?`,
    getOptions: (example) => ({
      'day-first': describeDate(example, 'day-first', 'Day first'),
      'month-first': describeDate(example, 'month-first', 'Month first'),
    }),
  },
  weightUnit: {
    getTitle: (example) => `A weight of “${example}” is in`,
    getOptions: () => ({ kg: 'Kilograms', lb: 'Pounds', g: 'Grams', oz: 'Ounces' }),
  },
  lengthUnit: {
    getTitle: (example) => `A length of “${example}” is in`,
    getOptions: () => ({ cm: 'Centimetres', in: 'Inches', mm: 'Millimetres' }),
  },
  decimalSeparator: {
    getTitle: (example) => `Which number is “${example}”?`,
    getOptions: (example) => ({ ',': example.replace(',', '.'), '.': example.replace(',', '') }),
  },
};

/**
 * Asks about one convention that a CSV file leaves open. No answer is preselected.
 * @param {import('../../../domain/catchCsv/conventions').Question} question
 */
export default function ConventionQuestion({ question: { key, example }, answer, onAnswer }) {
  const { getTitle, getOptions } = QUESTIONS[key];
  return (
    <Card>
      <AppText variant="strong">{getTitle(example)}</AppText>
      <SegmentedControl
        role="radio"
        label={getTitle(example)}
        options={getOptions(example)}
        value={answer}
        onChange={onAnswer}
      />
    </Card>
  );
}
