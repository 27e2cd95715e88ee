import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';

/** The empty state of a screen that needs a vessel. Its children follow the Add Vessel button. */
export default function NoVesselState({ message, children }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon="boat-outline" title="No vessel yet" message={message}>
      <Button label="Add Vessel" icon="add" onPress={() => navigation.navigate('VesselForm')} />
      {children}
    </EmptyState>
  );
}
