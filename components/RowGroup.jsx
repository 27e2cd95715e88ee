import { Children, Fragment } from 'react';

import Card from './Card';
import Divider from './Divider';

/** A card of rows with a line between each two. Falsy children are skipped. */
export default function RowGroup({ style, children }) {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <Card isFlush style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
