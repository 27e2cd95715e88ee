import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import MapView from '../../../components/map/MapView';
import { LOCATION_KIND_OPTIONS } from '../../../components/marks/kindOptions';
import MarkIcon from '../../../components/marks/MarkIcon';
import OptionSheet from '../../../components/OptionSheet';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { MARK_KINDS } from '../../../config/markKinds';
import { getBoundsOfPoints } from '../../../domain/geo';
import { formatCount } from '../../../domain/text';
import { groupCandidates } from '../../../domain/transfer/markImport';

// Clustering more markers than this would stall the screen.
const MAX_MARKER_COUNT = 2000;

function describeSymbol(symbol) {
  return symbol ? `Symbol “${symbol}”` : 'No symbol';
}

function CandidateMap({ candidates, kindsByGroup }) {
  const sample = useMemo(() => {
    const stride = Math.ceil(candidates.length / MAX_MARKER_COUNT);
    return candidates.filter((_, index) => index % stride === 0);
  }, [candidates]);
  const camera = useMemo(
    () => ({ bounds: getBoundsOfPoints(sample.map(({ location }) => location)) }),
    [sample],
  );
  const markers = useMemo(
    () =>
      sample.map(({ groupKey, location }, index) => ({
        ...location,
        id: String(index),
        kind: kindsByGroup[groupKey] ?? location.kind,
      })),
    [sample, kindsByGroup],
  );
  return (
    <>
      <Card isFlush>
        <MapView
          accessibilityLabel="Map of the new marks"
          isInteractive={false}
          markers={markers}
          camera={camera}
          style={styles.map}
        />
      </Card>
      {sample.length < candidates.length && (
        <AppText variant="caption" color="textMuted">
          The map shows a spread of {formatCount(sample.length, 'mark')}. All will be imported.
        </AppText>
      )}
    </>
  );
}

/** The map of a GPX file's new marks, and the choices of route points and of each symbol's kind. */
export default function MarkPreview({ draft, candidates, onChange }) {
  const { preview, includesRoutes, kindsByGroup } = draft;
  const [editedGroup, setEditedGroup] = useState(null);
  const groups = useMemo(() => groupCandidates(candidates), [candidates]);
  const getKind = (group) => kindsByGroup[group.key] ?? group.kind;
  const routePoints = formatCount(preview.routePoints.pointCount, 'route point');

  return (
    <>
      {preview.waypoints.pointCount === 0 && preview.routePoints.pointCount > 0 && (
        <Banner message={`This file has no waypoints, only ${routePoints}.`} />
      )}
      {candidates.length > 0 && (
        <CandidateMap candidates={candidates} kindsByGroup={kindsByGroup} />
      )}
      {preview.routePoints.pointCount > 0 && (
        <RowGroup>
          <ListRow
            role="checkbox"
            aria-checked={includesRoutes}
            icon="git-commit-outline"
            title="Save route points as marks"
            subtitle={routePoints}
            trailing={<Icon name={includesRoutes ? 'checkbox' : 'square-outline'} size={26} />}
            onPress={() => onChange({ includesRoutes: !includesRoutes })}
          />
        </RowGroup>
      )}
      {groups.length > 0 && <SectionHeader title="Save as" />}
      <RowGroup>
        {groups.map((group) => (
          <ListRow
            key={group.key}
            leading={<MarkIcon kind={getKind(group)} />}
            title={MARK_KINDS[getKind(group)].label}
            subtitle={`${formatCount(group.count, 'mark')} · ${describeSymbol(group.symbol)}`}
            onPress={() => setEditedGroup(group)}
          />
        ))}
      </RowGroup>
      {preview.trackPointCount > 0 && (
        <Banner
          message={`The file’s ${formatCount(preview.trackPointCount, 'track point')} will be left out.`}
        />
      )}
      {editedGroup && (
        <OptionSheet
          title={`Save ${formatCount(editedGroup.count, 'Mark')} As`}
          options={LOCATION_KIND_OPTIONS}
          value={getKind(editedGroup)}
          onSelect={(kind) =>
            onChange({ kindsByGroup: { ...kindsByGroup, [editedGroup.key]: kind } })
          }
          onClose={() => setEditedGroup(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
});
