import { useRegionCode, useStores } from '../context/AppContext';
import { REGIONS } from '../domain/regions';
import OptionSheet from './OptionSheet';

const OPTIONS = REGIONS.map(({ code, name }) => ({ value: code, label: name }));

/** Changes the user's region. */
export default function RegionSheet({ onClose }) {
  const { settings } = useStores();
  return (
    <OptionSheet
      title="Your Region"
      options={OPTIONS}
      value={useRegionCode()}
      onSelect={(regionCode) => settings.setState({ regionCode })}
      onClose={onClose}
    />
  );
}
