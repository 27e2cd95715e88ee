import { useState } from 'react';

import Banner from '../../components/Banner';
import ManOverboardButton from '../../components/course/ManOverboardButton';
import ListRow from '../../components/ListRow';
import RegionSheet from '../../components/RegionSheet';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { useIsOnline, useRegionCode, useServices } from '../../context/AppContext';
import { useReferenceRecords } from '../../context/queries';
import { groupEmergencyContacts } from '../../domain/emergency';
import { getRegionName } from '../../domain/regions';
import ContactList from './ContactList';
import EmergencyCallButton from './EmergencyCallButton';
import NoSignalCard from './NoSignalCard';
import PositionCard from './PositionCard';
import useCallContact from './useCallContact';

/** The bundled numbers show while the downloaded ones load, and if they cannot be read. */
function useEmergencyContacts(regionCode) {
  const { reference } = useServices();
  const { data: storedContacts } = useReferenceRecords('emergency-contacts');
  const contacts = storedContacts ?? reference.getBundled('emergency-contacts', regionCode);
  return groupEmergencyContacts(regionCode ? contacts : []);
}

/** Calls for help. It needs no network, account or permission. */
export default function EmergencyScreen({ navigation }) {
  const isOnline = useIsOnline();
  const regionCode = useRegionCode();
  const { emergencyContact, mainContacts, otherContacts } = useEmergencyContacts(regionCode);
  const callContact = useCallContact();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const chooseRegion = () => setIsChoosingRegion(true);
  const openMayday = () => navigation.navigate('Mayday');

  return (
    <Screen title="Emergency" footer={<ManOverboardButton />}>
      {!isOnline && <NoSignalCard onOpenMayday={openMayday} />}
      <EmergencyCallButton contact={emergencyContact} onCall={callContact} />
      <PositionCard />
      {isOnline && (
        <RowGroup>
          <ListRow
            icon="radio-outline"
            tone="danger"
            title="Mayday on VHF 16"
            subtitle="What to say, word for word"
            onPress={openMayday}
          />
        </RowGroup>
      )}
      {regionCode ? (
        <SectionHeader
          title={getRegionName(regionCode)}
          actionLabel="Change"
          onAction={chooseRegion}
        />
      ) : (
        <Banner
          icon="earth"
          message="Where are you boating? Choose your region to see its coast guard and other numbers."
          actionLabel="Choose"
          onAction={chooseRegion}
        />
      )}
      <ContactList contacts={mainContacts} onCall={callContact} />
      {otherContacts.length > 0 && <SectionHeader title="Other numbers" />}
      <ContactList contacts={otherContacts} onCall={callContact} />
      {isChoosingRegion && <RegionSheet onClose={() => setIsChoosingRegion(false)} />}
    </Screen>
  );
}
