import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';

/** What to do first when the phone has no connection. */
export default function NoSignalCard({ onOpenMayday }) {
  return (
    <>
      <Banner tone="warning" icon="cloud-offline" message="No signal. Use your radio first." />
      <RowGroup>
        <ListRow
          icon="radio-outline"
          tone="danger"
          title="Mayday on VHF 16"
          subtitle="What to say, word for word"
          onPress={onOpenMayday}
        />
        <ListRow
          icon="flash-outline"
          tone="danger"
          title="No answer? Set off your EPIRB"
          subtitle="If life is in danger: tie it on, aerial straight up, uncovered, and leave it on"
        />
      </RowGroup>
      <AppText variant="secondary" color="textMuted">
        An emergency call can use any mobile network, so it is still worth trying.
      </AppText>
    </>
  );
}
