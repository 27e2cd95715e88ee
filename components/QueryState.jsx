import { useNavigation } from '@react-navigation/native';

import { describeError } from '../domain/errors';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

function MissingState({ title }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-outline"
      title={title}
      message="Recently Deleted, in More, can bring it back for 30 days."
    >
      <Button label="Go Back" variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}

/**
 * Shows a query's loading or error state, or else `children(data)`.
 * @param {string} [missingTitle] Shown when the data is null, as for a deleted record.
 */
export default function QueryState({ query, missingTitle, children }) {
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This didn’t load"
        message={describeError(query.error, 'Nothing has been lost. Please try again.')}
      >
        <Button label="Retry" icon="refresh-outline" onPress={query.refetch} />
      </EmptyState>
    );
  }
  if (query.isPending) return <LoadingState />;
  if (query.data === null && missingTitle) return <MissingState title={missingTitle} />;
  return children(query.data);
}
