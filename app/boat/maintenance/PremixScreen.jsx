import useVessels from '../../../components/maintenance/useVessels';
import Screen from '../../../components/Screen';
import PremixCalculator from './PremixCalculator';

/** The premix calculator. It needs no vessel, and starts from the picked vessel's ratio. */
export default function PremixScreen() {
  const { vessel } = useVessels();
  return (
    <Screen title="Premix Calculator">
      <PremixCalculator vessel={vessel} />
    </Screen>
  );
}
