import { useState } from 'react';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import RowList from '../../../components/RowList';
import SectionHeader from '../../../components/SectionHeader';
import Sheet from '../../../components/Sheet';
import { formatNumber } from '../../../domain/text';

const INLINE_ROW_COUNT = 3;

function SkippedRow({ title, reason }) {
  return <ListRow icon="alert-outline" tone="warning" title={title} subtitle={reason} />;
}

/** The rows or points that an import leaves out, each with its reason. */
export default function SkippedList({ skipped }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (skipped.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Can’t import"
        actionLabel={`See all ${formatNumber(skipped.length)}`}
        onAction={skipped.length > INLINE_ROW_COUNT ? () => setIsSheetOpen(true) : undefined}
      />
      <RowGroup>
        {skipped.slice(0, INLINE_ROW_COUNT).map((item, index) => (
          <SkippedRow key={index} {...item} />
        ))}
      </RowGroup>
      {isSheetOpen && (
        <Sheet title="Can’t Import" isFullScreen onClose={() => setIsSheetOpen(false)}>
          <RowList
            items={skipped}
            getKey={(_, index) => String(index)}
            renderRow={(item) => <SkippedRow {...item} />}
          />
        </Sheet>
      )}
    </>
  );
}
