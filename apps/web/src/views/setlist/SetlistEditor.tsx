import { DragDropProvider } from '@dnd-kit/react';
import { useClient } from '@downstage/client';
import { addSongs, useRunningOrder, type PlannedSetlist } from '@downstage/client/setlists';
import { breakPlaces } from '@downstage/core/setlists';
import { Clock, Coffee, Plus } from 'lucide-react';
import { useState } from 'react';
import { Button, Dialog } from '../../components/ui';
import { useMediaQuery } from '../../hooks/useMediaQuery';
import { EditorDialog, type Subject } from './dialogs/EditorDialog';
import { LibraryPanel } from './LibraryPanel';
import { Overview } from './Overview';
import { RunningOrder } from './RunningOrder';
import { useDragging } from './useDragging';

export function SetlistEditor({ planned }: { planned: PlannedSetlist }) {
  const client = useClient();
  const { setlist, plan } = planned;
  const { outline, move } = useRunningOrder(setlist);
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isAdding, setAdding] = useState(false);
  const hasRoomForLibrary = useMediaQuery('(width >= 1100px)');

  const add = (songId: string, atIndex?: number) =>
    client.notices.attempt(addSongs(client, setlist.id, [songId], atIndex));
  const { rows, dragging } = useDragging(outline.rows, { move, add });
  const library = <LibraryPanel planned={planned} isDraggable={hasRoomForLibrary} onAdd={add} />;

  return (
    <DragDropProvider {...dragging}>
      <div className="setlist-editor">
        <div className="page narrow">
          <Overview planned={planned} outline={outline} onOpen={setSubject} />
          <section aria-label="Running order">
            <div className="order-tools">
              <h2>Running order</h2>
              {!hasRoomForLibrary && (
                <Button icon={Plus} onClick={() => setAdding(true)}>
                  Add songs
                </Button>
              )}
              <Button kind="plain" icon={Clock} onClick={() => setSubject({ type: 'timing' })}>
                Timing
              </Button>
              <Button
                kind="plain"
                icon={Coffee}
                disabled={breakPlaces(plan).length === 0}
                onClick={() => setSubject({ type: 'newBreak' })}
              >
                Insert break
              </Button>
            </div>
            <RunningOrder planned={planned} firstSet={outline.firstSet} rows={rows} onOpen={setSubject} />
          </section>
        </div>
        {hasRoomForLibrary && (
          <aside aria-label="Library" className="library-panel">
            <h2>Library</h2>
            <p className="small">Click a song to add it, or drag it into place.</p>
            {library}
          </aside>
        )}
      </div>
      {isAdding && !hasRoomForLibrary && (
        <Dialog title="Add songs" onClose={() => setAdding(false)}>
          {library}
        </Dialog>
      )}
      {subject && <EditorDialog planned={planned} subject={subject} onClose={() => setSubject(null)} />}
    </DragDropProvider>
  );
}
