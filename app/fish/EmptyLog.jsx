import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RowGroup from '../../components/RowGroup';
import SpeciesPicture from '../../components/species/SpeciesPicture';
import { radius, spacing } from '../../config/theme';
import { useAppStore } from '../../context/AppContext';
import { useStyles } from '../../context/ThemeContext';
import SyncStatus from '../more/account/SyncStatus';
import { useBacklog } from '../more/account/useBacklog';
import ExistingLogSheet from './ExistingLogSheet';

/**
 * The top of Fish home while there are no catches: an invitation to log one or to bring a log in.
 * Until an account's first download ends, it shows that download's status instead.
 */
export default function EmptyLog({ logCatchButton }) {
  const styles = useStyles(createStyles);
  const isSignedIn = useAppStore('account', (account) => account.email !== null);
  const { data: backlog } = useBacklog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (isSignedIn && !backlog?.syncedAt) {
    return (
      <>
        <RowGroup>
          <SyncStatus />
        </RowGroup>
        {logCatchButton}
      </>
    );
  }
  return (
    <EmptyState
      picture={
        <View style={styles.picture}>
          <SpeciesPicture speciesId="coral-trout" width={176} />
        </View>
      }
      title={'No catches yet – tap\u00a0Log\u00a0Catch.'}
      message="Time, place and moon fill themselves in, with or without signal."
    >
      {logCatchButton}
      <Button
        label="I Already Have a Log"
        variant="text"
        onPress={() => setIsSheetOpen(true)}
        style={styles.link}
      />
      {isSheetOpen && <ExistingLogSheet onClose={() => setIsSheetOpen(false)} />}
    </EmptyState>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    picture: {
      paddingVertical: spacing.lg,
      paddingHorizontal: spacing.xl,
      borderRadius: radius.full,
      backgroundColor: colors.primaryTint,
    },
    link: { marginTop: -spacing.xs, marginBottom: -spacing.lg },
  });
