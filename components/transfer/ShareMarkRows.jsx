import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import useShareMarks from './useShareMarks';

/** The two ways to give one mark away. Each says that it reveals the position. */
export default function ShareMarkRows({ location }) {
  const { shareAsGpx, shareAsText, isSharing } = useShareMarks();
  return (
    <RowGroup>
      <ListRow
        icon="chatbubble-outline"
        title="Share as text"
        subtitle="Its name and exact position"
        disabled={isSharing}
        onPress={() => shareAsText(location)}
      />
      <ListRow
        icon="share-outline"
        title="Share as GPX"
        subtitle="Exact position and notes, for a chartplotter"
        disabled={isSharing}
        onPress={() => shareAsGpx([location.id])}
      />
    </RowGroup>
  );
}
