import { useMemo, useState } from 'react';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FieldError from '../../../components/fields/FieldError';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/OptionSheet';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import { assignColumn, CSV_FIELDS } from '../../../domain/catchCsv/columns';
import { detectConventions } from '../../../domain/catchCsv/conventions';
import { collapseWhitespace, formatCount } from '../../../domain/text';
import ConventionQuestion from './ConventionQuestion';

const REQUIRED_FIELDS = ['species', 'date'];
const NOT_IMPORTED_LABEL = 'Not imported';
const FIELD_OPTIONS = [
  { value: null, label: NOT_IMPORTED_LABEL },
  ...Object.entries(CSV_FIELDS).map(([value, { label }]) => ({ value, label })),
];
const EXAMPLE_ROW_COUNT = 200;
const EXAMPLE_LENGTH = 30;

function findExample({ rows }, columnIndex) {
  const row = rows.slice(0, EXAMPLE_ROW_COUNT).find(({ cells }) => cells[columnIndex]);
  const text = collapseWhitespace(row?.cells[columnIndex] ?? 'Empty');
  return text.length > EXAMPLE_LENGTH ? `${text.slice(0, EXAMPLE_LENGTH)}…` : text;
}

function describeProblem(mapping, questions, answers) {
  const missingField = REQUIRED_FIELDS.find((field) => !mapping.includes(field));
  if (missingField) return `Tap the column that holds the ${missingField}.`;
  const openCount = questions.filter(({ key }) => !answers[key]).length;
  if (openCount === 0) return null;
  return `Answer ${openCount === 1 ? 'the open question' : `the ${openCount} questions`} first.`;
}

/** The step of a CSV import in which the user answers its questions and corrects its columns. */
export default function CatchColumnsStep({ title, draft, onChange, onContinue, onChooseFile }) {
  const { file, table, mapping, answers } = draft;
  const [editedIndex, setEditedIndex] = useState(null);
  const [isProblemShown, setIsProblemShown] = useState(false);
  const { conventions, questions } = useMemo(
    () => detectConventions(table, mapping),
    [table, mapping],
  );
  const problem = describeProblem(mapping, questions, answers);
  const getColumnName = (index) => table.headers[index] || `Column ${index + 1}`;

  const footer = (
    <>
      <FieldError message={isProblemShown ? problem : null} />
      <Button
        label="Continue"
        onPress={() =>
          problem ? setIsProblemShown(true) : onContinue({ ...answers, ...conventions })
        }
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Banner
        icon="document-text"
        message={`${file.name} has ${formatCount(table.rows.length, 'row')}.`}
      />
      {questions.length > 0 && <SectionHeader title="About this file" />}
      {questions.map((question) => (
        <ConventionQuestion
          key={question.key}
          question={question}
          answer={answers[question.key]}
          onAnswer={(answer) => onChange({ answers: { ...answers, [question.key]: answer } })}
        />
      ))}
      <SectionHeader title="Check the columns" />
      <RowGroup>
        {mapping.map((field, index) => (
          <ListRow
            key={index}
            aria-label={`${getColumnName(index)} column, ${CSV_FIELDS[field]?.label ?? NOT_IMPORTED_LABEL}`}
            title={getColumnName(index)}
            subtitle={findExample(table, index)}
            value={
              field !== null && (
                <AppText variant="strong" color="primary">
                  {CSV_FIELDS[field].label}
                </AppText>
              )
            }
            valueCaption={field === null && NOT_IMPORTED_LABEL}
            trailing={<Icon name="chevron-down" color="textMuted" size={18} />}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      <Button label="Choose Another File" variant="text" onPress={onChooseFile} />
      {editedIndex !== null && (
        <OptionSheet
          title={`Import “${getColumnName(editedIndex)}” As`}
          options={FIELD_OPTIONS}
          value={mapping[editedIndex]}
          onSelect={(field) => onChange({ mapping: assignColumn(mapping, editedIndex, field) })}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Screen>
  );
}
