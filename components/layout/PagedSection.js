import { Card } from '../base/Card.js';
import { PagedRows } from './PagedRows.js';
import { SectionHeader } from './SectionHeader.js';

const INITIAL_ROW_COUNT = 3;

/** A heading and a card of rows for a ScrollContent; null when there are no `items`. */
export function PagedSection({ title, items, renderItem }) {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <Card hasRows>
        <PagedRows items={items} initialCount={INITIAL_ROW_COUNT} renderItem={renderItem} />
      </Card>
    </>
  );
}
