import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { usePlatform } from '../../context/AppContext';
import AccountCard from './account/AccountCard';
import PreferencesCard from './PreferencesCard';
import YourDataSection from './transfer/YourDataSection';

/** The More tab's home: preferences, and the way to the account, data and help screens. */
export default function MoreHomeScreen({ navigation }) {
  const { system } = usePlatform();
  const openPage = (name) => () => navigation.navigate(name);
  return (
    <Screen title="More" isHome>
      <AccountCard />
      <SectionHeader title="Preferences" />
      <PreferencesCard />
      <YourDataSection />
      <SectionHeader title="This phone" />
      <RowGroup>
        <ListRow
          icon="download-outline"
          title="Offline data"
          subtitle="What works with no signal"
          onPress={openPage('OfflineData')}
        />
        <ListRow
          icon="map-outline"
          title="Maps"
          subtitle="Saved areas, and what Mapbox sees"
          onPress={openPage('MapSettings')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Permissions"
          subtitle="Location, camera and photos"
          onPress={openPage('Permissions')}
        />
        <ListRow
          icon="ribbon-outline"
          title="Credits"
          subtitle="Where the data comes from"
          onPress={openPage('Credits')}
        />
      </RowGroup>
      <AppText variant="caption" color="textMuted" style={styles.version}>
        Tidemark {system.appVersion}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
