import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useAppStore, usePlatform } from '../../context/AppContext';

const ACCOUNT_ROW = ['SignIn', 'person-outline', 'Sign in', 'Get your log from another phone'];
const FILE_ROWS = [
  ['ImportCatches', 'fish-outline', 'Import catches', 'CSV from a spreadsheet'],
  ['ImportMarks', 'flag-outline', 'Import marks', 'GPX from a chartplotter or app'],
  ['Backup', 'archive-outline', 'Restore a backup', 'A file saved by Tidemark'],
];

/** Lists the ways to bring an existing log onto this phone. */
export default function ExistingLogSheet({ onClose }) {
  const navigation = useNavigation();
  const { serverUrl } = usePlatform();
  const isSignedIn = useAppStore('account', (account) => account.email !== null);
  const rows = serverUrl && !isSignedIn ? [ACCOUNT_ROW, ...FILE_ROWS] : FILE_ROWS;

  function openRoute(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title="Bring Your Log Aboard" onClose={onClose}>
      <RowGroup>
        {rows.map(([routeName, icon, title, subtitle]) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={title}
            subtitle={subtitle}
            onPress={() => openRoute(routeName)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
