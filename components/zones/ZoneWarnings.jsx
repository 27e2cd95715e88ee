import { listZoneWarnings } from '../../domain/zones';
import Banner from '../Banner';

/**
 * A banner for the zone that a position is in, and one for a zone within 200 m.
 * @param {import('../../domain/zones').ZoneStatus} [status]
 * @param {(zone: object) => void} [onShowRules]
 */
export default function ZoneWarnings({ status, subject = 'You are', onShowRules, style }) {
  if (!status) return null;
  return listZoneWarnings(status, subject).map(({ zone, tone, message }) => (
    <Banner
      key={zone.id}
      tone={tone}
      message={message}
      actionLabel="Rules"
      onAction={onShowRules && (() => onShowRules(zone))}
      style={style}
    />
  ));
}
