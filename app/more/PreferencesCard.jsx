import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Field from '../../components/fields/Field';
import FieldBox from '../../components/fields/FieldBox';
import SelectField from '../../components/fields/SelectField';
import Icon from '../../components/Icon';
import RegionSheet from '../../components/RegionSheet';
import SegmentedControl from '../../components/SegmentedControl';
import { useAppStore, useStores } from '../../context/AppContext';
import { getRegionName } from '../../domain/regions';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric (kg, cm, L)' },
  { value: 'imperial', label: 'Imperial (lb, in, gal)' },
];
const THEME_LABELS = { system: 'Automatic', light: 'Light', dark: 'Dark' };
const LAUNCH_TAB_LABELS = { Fish: 'Fish', Boat: 'Boat', Nav: 'Nav', Map: 'Map' };

/** The region, units, theme and launch tab settings. */
export default function PreferencesCard() {
  const { setState: changeSettings } = useStores().settings;
  const { regionCode, units, theme, launchTabName } = useAppStore(
    'settings',
    (settings) => settings,
  );
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const regionName = regionCode ? getRegionName(regionCode) : 'Choose your region';
  return (
    <Card>
      <Field label="Region" hint="Sets emergency numbers, rules, zones and currency.">
        <FieldBox aria-label={`Region, ${regionName}`} onPress={() => setIsRegionSheetOpen(true)}>
          <AppText style={styles.value}>{regionName}</AppText>
          <Icon name="chevron-down" color="textMuted" size={18} />
        </FieldBox>
      </Field>
      <SelectField
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => changeSettings({ units: value })}
      />
      <Field label="Theme">
        <SegmentedControl
          role="radio"
          label="Theme"
          options={THEME_LABELS}
          value={theme}
          onChange={(value) => changeSettings({ theme: value })}
        />
      </Field>
      <Field label="Open Tidemark on">
        <SegmentedControl
          role="radio"
          label="Open Tidemark on"
          options={LAUNCH_TAB_LABELS}
          value={launchTabName}
          onChange={(value) => changeSettings({ launchTabName: value })}
        />
      </Field>
      {isRegionSheetOpen && <RegionSheet onClose={() => setIsRegionSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
