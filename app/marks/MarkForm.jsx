import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Field from '../../components/fields/Field';
import FormTextField from '../../components/fields/FormTextField';
import PhotoField from '../../components/fields/PhotoField';
import PositionField from '../../components/fields/PositionField';
import FormScreen from '../../components/FormScreen';
import MiniMap from '../../components/map/MiniMap';
import MarkIcon from '../../components/marks/MarkIcon';
import RowGroup from '../../components/RowGroup';
import SegmentedControl from '../../components/SegmentedControl';
import { MARK_KINDS } from '../../config/markKinds';
import { spacing } from '../../config/theme';
import { useServices } from '../../context/AppContext';
import { useConfirmAccuracy } from '../../context/useConfirmAccuracy';
import { useRecordForm } from '../../context/useRecordForm';
import { DEPTH_UNITS, MARK_FORM_SCHEMA, toLocationChanges } from '../../domain/markForm';
import { createDefaultName, getMaxPhotoCount, MOORING_TYPES } from '../../domain/marks';
import { resolvePositionInput } from '../../domain/positionInput';
import { capitalizeText } from '../../domain/text';

const ALL_KINDS = ['location', 'hotspot', 'fish', 'mooring', 'snag', 'obstacle'];
const OBSTACLE_VARIANT = { title: 'Save Obstacle', kinds: ['snag', 'obstacle', 'hotspot'] };
const VARIANTS_BY_INITIAL_KIND = {
  mooring: { title: 'Save Mooring', kinds: ['mooring'] },
  snag: OBSTACLE_VARIANT,
  obstacle: OBSTACLE_VARIANT,
};
const MOORING_TYPE_LABELS = Object.fromEntries(
  MOORING_TYPES.map((type) => [type, capitalizeText(type)]),
);

function getVariant(isNew, initialKind) {
  if (!isNew) return { title: `Edit ${MARK_KINDS[initialKind].label}`, kinds: ALL_KINDS };
  return VARIANTS_BY_INITIAL_KIND[initialKind] ?? { title: 'Add Mark', kinds: ALL_KINDS };
}

function KindField({ kinds, value, onChange }) {
  return (
    <Field label="Kind">
      <ChipRow isWrapped>
        {kinds.map((kind) => (
          <Chip
            key={kind}
            label={MARK_KINDS[kind].label}
            leading={<MarkIcon kind={kind} size={22} />}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** The form for every kind of location. */
export default function MarkForm({ isNew, createValues }) {
  const { locations } = useServices();
  const confirmAccuracy = useConfirmAccuracy();

  async function saveMark(values, initialValues) {
    if (!(await confirmAccuracy(values.position))) return null;
    const changes = toLocationChanges(values, isNew ? null : initialValues, (markCoordinates) =>
      createDefaultName(MARK_KINDS[values.kind].label, markCoordinates, Date.now()),
    );
    return locations.save({ ...changes, id: values.id }, values.photos, initialValues.photos);
  }

  const form = useRecordForm({
    createValues,
    schema: MARK_FORM_SCHEMA,
    onSave: saveMark,
    savedMessage: 'Saved on this phone',
  });
  const [kind, mooringType, position, units] = useWatch({
    control: form.control,
    name: ['kind', 'mooringType', 'position', 'units'],
  });
  const { title, kinds } = getVariant(isNew, form.initialValues.kind);
  const { label } = MARK_KINDS[kind];
  const markCoordinates = resolvePositionInput(position).coordinates;

  return (
    <FormScreen title={title} form={form} saveLabel={isNew ? `Save ${label}` : 'Save Changes'}>
      <PhotoField maxCount={getMaxPhotoCount(kind)} saveDraft={form.saveDraft} />
      <Card style={styles.fields}>
        {kinds.length > 1 && (
          <KindField
            kinds={kinds}
            value={kind}
            onChange={(value) => form.editValue('kind', value)}
          />
        )}
        <FormTextField name="name" label="Name" placeholder="Optional" autoCapitalize="sentences" />
        {kind === 'mooring' && (
          <>
            <Field label="Type">
              <SegmentedControl
                role="radio"
                label="Type"
                options={MOORING_TYPE_LABELS}
                value={mooringType}
                onChange={(value) => form.editValue('mooringType', value)}
              />
            </Field>
            <FormTextField
              name="depth"
              label="Depth"
              unit={DEPTH_UNITS[units].symbol}
              inputMode="decimal"
            />
          </>
        )}
      </Card>
      <RowGroup>
        <PositionField isRequired />
      </RowGroup>
      {markCoordinates && (
        <MiniMap marker={{ id: 'draft', kind, name: label, ...markCoordinates }} onPress={null} />
      )}
      <Card>
        <FormTextField name="notes" label="Notes" multiline />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
