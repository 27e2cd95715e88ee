import { describeError } from '../domain/errors';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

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
  if (query.data === null && missingTitle) {
    return <EmptyState icon="trash-outline" title={missingTitle} />;
  }
  return children(query.data);
}
