import { useMutation } from '@tanstack/react-query';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import StatisticRow from '../../../components/StatisticRow';
import SummaryCard from '../../../components/SummaryCard';
import { useAppStore, useStores } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLogQuery } from '../../../context/queries';
import { UserError } from '../../../domain/errors';
import { addEmailLineBreak } from '../../../domain/lineBreaks';
import { describeRecordCounts, describeUnsyncedRecords } from '../../../domain/syncSummary';
import { formatNumber } from '../../../domain/text';
import { describeAccountError } from '../../../services/accounts/accountErrors';
import { countLiveRecords } from '../../../services/accounts/logs';
import SyncStatus from './SyncStatus';
import { useBacklog } from './useBacklog';

const STATISTIC_LABELS = { catch: 'Catches', location: 'Marks', photo: 'Photos' };

function createSignOutDialog(unsyncedText) {
  return unsyncedText
    ? {
        title: 'Sign out before backing up?',
        message: `Not backed up yet: ${unsyncedText}. Your log stays on this phone, hidden, until you sign in again with this email.`,
        confirmLabel: 'Sign Out Anyway',
        cancelLabel: 'Stay Signed In',
        isDestructive: true,
      }
    : {
        title: 'Sign out?',
        message:
          'Nothing is deleted. Your log is hidden on this phone until you sign in again with this email.',
        confirmLabel: 'Sign Out',
      };
}

const DELETION_DIALOG = {
  title: 'Delete your account?',
  message:
    'This can’t be undone. It erases your whole log and its photos, here and in the backup. To keep a copy, first save a backup file from More.',
  confirmLabel: 'Delete Everything',
  isDestructive: true,
};

function LogSummary({ email }) {
  const { data: counts } = useLogQuery(['liveCounts'], ({ database }) =>
    countLiveRecords(database),
  );
  const statistics = Object.entries(STATISTIC_LABELS).map(([type, label]) => ({
    label,
    parts: counts ? [{ value: formatNumber(counts[type]) }] : null,
  }));
  return (
    <SummaryCard>
      <AppText variant="strong" color="onSummary">
        {addEmailLineBreak(email)}
      </AppText>
      <StatisticRow statistics={statistics} isOnSummary />
    </SummaryCard>
  );
}

function Rejections() {
  const rejections = useBacklog().data?.rejections ?? [];
  if (rejections.length === 0) return null;
  return (
    <>
      <SectionHeader title="Only on this phone" />
      <RowGroup>
        {rejections.map(({ type, reason, recordCount, name }) => (
          <ListRow
            key={`${type} ${reason}`}
            title={(recordCount === 1 && name) || describeRecordCounts({ [type]: recordCount })}
            subtitle={reason}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The signed-in account: its backup, sign-out and deletion. */
export default function AccountScreen() {
  const { data: backlog } = useBacklog();
  const { signOut, deleteAccount } = useStores().account.getState();
  const email = useAppStore('account', (account) => account.email);
  const { confirm, showError } = useFeedback();

  const signingOut = useMutation({
    mutationFn: signOut,
    onError: (error) => showError('Still signed in', error),
  });
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onError: (error) =>
      showError('Account not deleted', new UserError(describeAccountError(error))),
  });

  async function confirmSignOut() {
    const unsyncedText = describeUnsyncedRecords(backlog);
    if (await confirm(createSignOutDialog(unsyncedText))) signingOut.mutate();
  }

  async function confirmDeletion() {
    if (await confirm(DELETION_DIALOG)) deletion.mutate();
  }

  return (
    <Screen title="Account">
      <LogSummary email={email} />
      <Card isFlush>
        <SyncStatus hasSyncNow />
      </Card>
      <Rejections />
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          title="Your spots stay yours"
          subtitle="Other anglers can’t see your log, and photos are stored without their position."
        />
      </RowGroup>
      <Button
        label="Sign Out"
        icon="log-out-outline"
        variant="secondary"
        isLoading={signingOut.isPending}
        isDisabled={!backlog || deletion.isPending}
        onPress={confirmSignOut}
      />
      <Button
        label="Delete Account"
        icon="trash-outline"
        variant="dangerText"
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </Screen>
  );
}
