import { Fragment, useState } from 'react';

import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import KnotRow from '../../../components/knots/KnotRow';
import QueryState from '../../../components/QueryState';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import { useReferenceRecords } from '../../../context/queries';
import { groupKnots, KNOT_CATEGORY_LABELS, KNOT_LINE_LABELS } from '../../../domain/knots';

/** The knots of one category; fishing knots are grouped and filtered by line. Params: `category?`. */
export default function KnotsScreen({ route }) {
  const query = useReferenceRecords('knots');
  const [category, setCategory] = useState(route.params?.category ?? 'fishing');
  const [selectedLine, setSelectedLine] = useState(null);
  const hasLines = category === 'fishing';
  const lineFilter = hasLines ? selectedLine : null;

  function renderGroups(knots) {
    const groups = groupKnots(knots, category, lineFilter);
    if (groups.length === 0) {
      return (
        <EmptyState
          icon="infinite-outline"
          title="No knots here yet"
          message="New knots arrive when the guide updates."
        >
          {lineFilter && <Button label="Show All" onPress={() => setSelectedLine(null)} />}
        </EmptyState>
      );
    }
    return groups.map((group) => (
      <Fragment key={String(group.line)}>
        {hasLines && <SectionHeader title={KNOT_LINE_LABELS[group.line] ?? 'Other'} />}
        <RowGroup>
          {group.knots.map((knot) => (
            <KnotRow key={knot.id} knot={knot} />
          ))}
        </RowGroup>
      </Fragment>
    ));
  }

  return (
    <Screen title="Knots">
      <SegmentedControl
        label="Kind of knot"
        options={KNOT_CATEGORY_LABELS}
        value={category}
        onChange={setCategory}
      />
      {hasLines && (
        <ChipRow>
          <Chip label="All" isSelected={!selectedLine} onPress={() => setSelectedLine(null)} />
          {Object.entries(KNOT_LINE_LABELS).map(([line, label]) => (
            <Chip
              key={line}
              label={label}
              isSelected={line === selectedLine}
              onPress={() => setSelectedLine(line)}
            />
          ))}
        </ChipRow>
      )}
      <QueryState query={query}>{renderGroups}</QueryState>
    </Screen>
  );
}
