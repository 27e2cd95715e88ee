import { useState } from 'react';

import CatchRow from '../../../components/catches/CatchRow';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { formatCoordinates } from '../../../domain/coordinates';
import { formatCatchCount } from '../../../domain/text';

const COLLAPSED_BEST_COUNT = 5;

function Ranking({ title, icon, entries, onOpenCatches }) {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {entries.map(({ name, catchCount, conditions }, index) => (
          <ListRow
            key={index}
            icon={icon}
            title={name}
            subtitle={formatCatchCount(catchCount)}
            onPress={() => onOpenCatches(name, conditions)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The best lures and spots, and the largest fish of each species. */
export default function InsightRankings({ summary, onOpenCatches }) {
  const { bestLures, bestSpots, personalBests } = summary;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && personalBests.length > COLLAPSED_BEST_COUNT;
  const lures = bestLures.map(({ name, catchCount, lureKey }) => ({
    name,
    catchCount,
    conditions: { lureKey },
  }));
  const spots = bestSpots.map(({ name, catchCount, lat, lon }) => ({
    name: name ?? formatCoordinates({ lat, lon }),
    catchCount,
    conditions: { spot: { lat, lon } },
  }));
  return (
    <>
      <Ranking
        title="Best lures and baits"
        icon="color-wand-outline"
        entries={lures}
        onOpenCatches={onOpenCatches}
      />
      <Ranking
        title="Best spots"
        icon="location-outline"
        entries={spots}
        onOpenCatches={onOpenCatches}
      />
      {personalBests.length > 0 && (
        <SectionHeader
          title={personalBests.length > 1 ? 'Personal bests' : 'Personal best'}
          actionLabel={`Show all ${personalBests.length}`}
          onAction={isCollapsed ? () => setIsExpanded(true) : undefined}
        />
      )}
      <RowGroup>
        {personalBests.slice(0, isCollapsed ? COLLAPSED_BEST_COUNT : undefined).map((record) => (
          <CatchRow key={record.id} record={record} />
        ))}
      </RowGroup>
    </>
  );
}
