import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';

const ROWS = [
  ['ImportMarks', 'flag-outline', 'Import marks', 'GPX from a chartplotter or app'],
  ['ImportCatches', 'fish-outline', 'Import catches', 'CSV from a spreadsheet'],
  ['ExportData', 'share-outline', 'Export data', 'Marks, catches, fuel and service'],
  ['Backup', 'archive-outline', 'Back up and restore', 'Everything in one file, with photos'],
  ['RecentlyDeleted', 'trash-outline', 'Recently deleted', 'Get it back within 30 days'],
];

/** The section of More that leads to import, export, backup and Recently Deleted. */
export default function YourDataSection() {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        {ROWS.map(([routeName, icon, title, subtitle]) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </>
  );
}
