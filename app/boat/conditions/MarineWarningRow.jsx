import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { getMarineWarningPage } from '../../../domain/marineWarnings';

/** Opens the official marine warnings for the place in `timeZone`, where that page is known. */
export default function MarineWarningRow({ timeZone }) {
  const navigation = useNavigation();
  const page = getMarineWarningPage(timeZone);
  if (!page) return null;
  return (
    <RowGroup>
      <ListRow
        icon="warning-outline"
        tone="warning"
        title="Official marine warnings"
        subtitle={page.agency}
        onPress={() => navigation.navigate('WebPage', { url: page.url, title: 'Marine Warnings' })}
      />
    </RowGroup>
  );
}
