import { useNavigation } from '@react-navigation/native';

import Button from '../Button';
import EmptyState from '../EmptyState';

/** An `EmptyState` for an empty catch log, with buttons to log or import. Props go to `EmptyState`. */
export default function NoCatchesState(props) {
  const navigation = useNavigation();
  return (
    <EmptyState {...props}>
      <Button
        label="Log Catch"
        icon="add-circle-outline"
        onPress={() => navigation.navigate('CatchForm')}
      />
      <Button
        label="Import Catches"
        icon="download-outline"
        variant="secondary"
        onPress={() => navigation.push('ImportCatches')}
      />
    </EmptyState>
  );
}
