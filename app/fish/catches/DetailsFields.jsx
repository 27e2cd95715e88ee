import { Controller, useWatch } from 'react-hook-form';

import ExpandableRow from '../../../components/fields/ExpandableRow';
import FormTextField from '../../../components/fields/FormTextField';
import SelectField from '../../../components/fields/SelectField';
import RowGroup from '../../../components/RowGroup';
import { formatMethodDetail, METHOD_LABELS } from '../../../domain/catchText';
import { RECORD_FIELDS } from '../../../domain/recordTypes';
import { capitalizeText } from '../../../domain/text';
import RecentMethodChips from './RecentMethodChips';

const BOTTOM_OPTIONS = [
  { value: null, label: 'Not recorded' },
  ...RECORD_FIELDS.catch.bottom.values.map((value) => ({ value, label: capitalizeText(value) })),
];
const TYPE_EXAMPLES = { lure: 'Soft plastic', bait: 'Pilchard', fly: 'Clouser' };

/** The folded rows of the catch form: the lure, bait or fly, then bottom, technique and notes. */
export default function DetailsFields({ form, errors }) {
  const [methodType, methodColour, methodDetail] = useWatch({
    name: ['methodType', 'methodColour', 'methodDetail'],
  });
  const methodSummary = formatMethodDetail({ methodColour, methodDetail });
  return (
    <RowGroup>
      <ExpandableRow
        icon="color-wand-outline"
        label={METHOD_LABELS[methodType] ?? 'Lure, bait or fly'}
        value={methodSummary || 'Type and colour'}
        valueColor={methodSummary ? 'text' : 'textMuted'}
        needsAttention={Boolean(errors.methodColour || errors.methodDetail)}
      >
        <RecentMethodChips
          method={{ methodType, methodColour, methodDetail }}
          editValue={form.editValue}
        />
        <FormTextField name="methodDetail" label="Type" placeholder={TYPE_EXAMPLES[methodType]} />
        <FormTextField name="methodColour" label="Colour" />
      </ExpandableRow>
      <ExpandableRow
        icon="create-outline"
        label="Technique, bottom, notes"
        needsAttention={Boolean(errors.technique || errors.notes)}
      >
        <FormTextField
          name="technique"
          label="Technique"
          placeholder="Drifting, trolling, casting"
        />
        <Controller
          name="bottom"
          render={({ field: { value, onChange } }) => (
            <SelectField
              label="Bottom"
              options={BOTTOM_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <FormTextField name="notes" label="Notes" multiline />
      </ExpandableRow>
    </RowGroup>
  );
}
