import { usePreviewList } from '@downstage/client/importing';
import { previewCounts, type ImportPlan, type PreviewItem } from '@downstage/core/importing';
import { formatCount } from '@downstage/core/text';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyTile } from '../../components/Tiles';
import { VirtualRows, Words } from '../../components/ui';
import { usePageRows } from '../../hooks/usePageRows';

const ROW_HEIGHT = 52;
const COLOURS = { songs: 'green', errors: 'red', warnings: 'amber', skipped: 'quiet' };

function PreviewRow({ item }: { item: PreviewItem }) {
  if (item.type === 'heading') return <h2 className="kicker import-heading">{item.text}</h2>;
  if (item.type === 'remark') {
    return (
      <p className="import-row" data-testid={`import-${item.group}`}>
        <span className={clsx('tag', COLOURS[item.group])}>{item.place}</span> <span>{item.message}</span>
      </p>
    );
  }
  return (
    <p className="import-row" data-testid="import-songs">
      <KeyTile name={item.songKey} />
      <Words oneLine title={item.title} hint={item.details} />
    </p>
  );
}

/** The counts, which also filter, then `children`, then what the import would do. */
export function PreviewList({ plan, children }: { plan: ImportPlan; children: ReactNode }) {
  const { items, only, toggle } = usePreviewList();
  const { virtualizer, listRef } = usePageRows(items.length, ROW_HEIGHT);
  return (
    <>
      <div role="group" aria-label="List only" className="import-counts">
        {previewCounts(plan).map(({ group, count, label }) => (
          <button
            key={group}
            type="button"
            className="card"
            aria-pressed={group === only}
            onClick={() => toggle(group)}
          >
            <strong className={clsx(count > 0 && COLOURS[group])}>{formatCount(count)}</strong> {label}
          </button>
        ))}
      </div>
      {children}
      <VirtualRows ref={listRef} virtualizer={virtualizer}>
        {(index) => items[index] && <PreviewRow item={items[index]} />}
      </VirtualRows>
    </>
  );
}
