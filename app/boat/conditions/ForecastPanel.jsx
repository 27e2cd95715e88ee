import Panel from '../../../components/conditions/Panel';
import { formatUpdateTime, isCurrent } from '../../../domain/forecast';
import { NO_DATA_LABELS } from './statusLabels';

/**
 * A panel that shows when its `part` of the snapshot was fetched. If it `isEmpty`, it shows only
 * the reason.
 * @param {import('./ConditionsPanels').ForecastView} view
 */
export default function ForecastPanel({ title, view, part, isEmpty, children }) {
  if (isEmpty) {
    const status = view.status === 'loading' ? NO_DATA_LABELS.loading : NO_DATA_LABELS.ready;
    return <Panel title={title} status={status} />;
  }
  return (
    <Panel
      title={title}
      status={formatUpdateTime(part, view.timeZone, view.now)}
      isStatusWarning={!isCurrent(part, view.now)}
    >
      {children}
    </Panel>
  );
}
