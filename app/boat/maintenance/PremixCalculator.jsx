import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import TextField from '../../../components/fields/TextField';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import SummaryCard from '../../../components/SummaryCard';
import { spacing } from '../../../config/theme';
import { formatVolume, LITRE } from '../../../domain/fuelUnits';
import {
  DEFAULT_RATIO,
  findPremixVolumeError,
  findRatioError,
  formatOil,
  parsePremix,
} from '../../../domain/premix';
import RatioField from './RatioField';

// The longest text that fits one line of the display size on a 320-point screen.
const MAX_DISPLAY_LENGTH = 8;

function OilResult({ premix, fuelUnit, hint }) {
  const oilText = premix ? formatOil(premix.litres, premix.ratio, fuelUnit) : '–';
  const metricNote =
    premix && fuelUnit.fluidOunce ? ` (${formatOil(premix.litres, premix.ratio, LITRE)})` : '';
  return (
    <SummaryCard style={styles.result}>
      <AppText variant="secondary" color="onSummaryMuted">
        Two-stroke oil to add
      </AppText>
      <AppText
        aria-live="polite"
        variant="display"
        color="onSummary"
        maxFontSizeMultiplier={1.2}
        style={[styles.centered, oilText.length > MAX_DISPLAY_LENGTH && styles.longAmount]}
      >
        {oilText}
      </AppText>
      <AppText color="onSummaryMuted" style={styles.centered}>
        {premix
          ? `for ${formatVolume(premix.litres, fuelUnit)} at ${premix.ratio}:1${metricNote}`
          : hint}
      </AppText>
    </SummaryCard>
  );
}

/** Calculates the oil for an amount of fuel as it is typed, and logs it for `vessel` if not null. */
export default function PremixCalculator({ vessel }) {
  const navigation = useNavigation();
  const { fuelUnit } = useMaintenanceUnits();
  const [volumeText, setVolumeText] = useState('');
  const [typedRatioText, setTypedRatioText] = useState(null);
  const ratioText = typedRatioText ?? String(vessel?.defaultRatio ?? DEFAULT_RATIO);
  const premix = parsePremix(volumeText, ratioText, fuelUnit);
  const volumeError = volumeText && findPremixVolumeError(volumeText, fuelUnit);
  const ratioError = ratioText && findRatioError(ratioText);
  const hint =
    volumeError || ratioError ? 'Check the figures below' : 'Enter the fuel and the ratio';

  function openFuelEntryForm() {
    const startingValues = { volumeText, ratioText, isPremix: true };
    navigation.navigate('FuelEntryForm', { vesselId: vessel.id, startingValues });
  }

  return (
    <>
      <OilResult premix={premix} fuelUnit={fuelUnit} hint={hint} />
      <Card>
        <TextField
          label={fuelUnit.name}
          placeholder="Fresh fuel"
          unit={fuelUnit.symbol}
          inputMode="decimal"
          value={volumeText}
          onChangeText={setVolumeText}
          error={volumeError}
        />
        <RatioField value={ratioText} onChange={setTypedRatioText} error={ratioError} />
      </Card>
      {vessel && premix && (
        <Button
          label="Add to Fuel Log"
          icon="add"
          variant="secondary"
          onPress={openFuelEntryForm}
        />
      )}
      <AppText variant="secondary" color="textMuted">
        Count only the fresh fuel, not what is already mixed in the tank, and use the ratio in your
        engine’s manual.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: spacing.xs },
  longAmount: { fontSize: 34 },
  centered: { textAlign: 'center' },
});
