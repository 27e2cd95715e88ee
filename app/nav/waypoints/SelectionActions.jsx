import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import LoadingState from '../../../components/LoadingState';
import { LOCATION_KIND_OPTIONS } from '../../../components/marks/kindOptions';
import OptionSheet from '../../../components/OptionSheet';
import useShareMarks from '../../../components/transfer/useShareMarks';
import { MARK_KINDS } from '../../../config/markKinds';
import { spacing } from '../../../config/theme';
import { useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { useConfirmDeletion } from '../../../context/useConfirmDeletion';
import { formatCount } from '../../../domain/text';
import ToolbarButton from './ToolbarButton';

/**
 * The footer of selection mode: changes the kind of the selected locations, exports or deletes them.
 * @param {Set<string>} selectedIds
 * @param {object} filter The list's search. Select All takes all its matches, loaded or not.
 * @param {(ids: Set<string> | null) => void} onChange Null ends selection mode.
 */
export default function SelectionActions({ selectedIds, filter, onChange }) {
  const { locations } = useServices();
  const { showError, showSuccess } = useFeedback();
  const confirmDeletion = useConfirmDeletion();
  const { shareAsGpx, isSharing } = useShareMarks();
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action) => action(),
    onError: (error) => showError('Nothing was changed', error),
  });
  const ids = [...selectedIds];
  const countText = formatCount(ids.length, 'waypoint');
  const isDisabled = ids.length === 0;

  async function selectAll() {
    onChange(new Set(await locations.searchIds(filter)));
  }

  async function changeKind(kind) {
    await locations.changeKind(ids, kind);
    showSuccess(`${countText} changed to ${MARK_KINDS[kind].label}`);
    onChange(null);
  }

  async function removeSelected() {
    await locations.removeMany(ids);
    showSuccess(`${countText} deleted`);
    onChange(null);
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmDeletion(countText, 'Your catches keep their positions.');
    if (isConfirmed) runAction(removeSelected);
  }

  if (isPending) return <LoadingState message="Working…" />;

  return (
    <>
      <View style={styles.toolbar}>
        <ToolbarButton
          label="Export GPX"
          icon="share-outline"
          isDisabled={isDisabled}
          isLoading={isSharing}
          onPress={() => shareAsGpx(ids)}
        />
        <ToolbarButton
          label="Change Kind"
          icon="pricetag-outline"
          isDisabled={isDisabled}
          onPress={() => setIsChoosingKind(true)}
        />
        <ToolbarButton
          label="Select All"
          icon="checkmark-done-outline"
          onPress={() => runAction(selectAll)}
        />
        <ToolbarButton
          label="Delete"
          icon="trash-outline"
          color="danger"
          isDisabled={isDisabled}
          onPress={confirmRemoval}
        />
      </View>
      {isChoosingKind && (
        <OptionSheet
          title={`Change ${formatCount(ids.length, 'Waypoint')} To`}
          options={LOCATION_KIND_OPTIONS}
          onSelect={(kind) => runAction(() => changeKind(kind))}
          onClose={() => setIsChoosingKind(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: -spacing.sm },
});
