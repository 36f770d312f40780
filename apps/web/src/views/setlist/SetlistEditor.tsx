import { DragDropProvider } from '@dnd-kit/react';
import { useClient } from '@downstage/client';
import { addSongs, useRunningOrder, type PlannedSetlist } from '@downstage/client/setlists';
import { shownNotes } from '@downstage/core/records';
import { useState } from 'react';
import { RecordBanners } from '../../components/RecordStanding';
import { Dialog } from '../../components/ui';
import { useMediaQuery } from '../../hooks/useMediaQuery';
import { EditorDialog, type Subject } from './dialogs/EditorDialog';
import { LibraryPanel } from './LibraryPanel';
import { LIBRARY_HINT_ID } from './LibrarySong';
import { Overview } from './Overview';
import { RunningOrder } from './RunningOrder';
import { Toolbar } from './Toolbar';
import { useDragging } from './useDragging';

export function SetlistEditor({ planned }: { planned: PlannedSetlist }) {
  const client = useClient();
  const { setlist } = planned;
  const notes = shownNotes(setlist).trim();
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
          <RecordBanners kind="setlists" record={setlist} />
          <Toolbar
            planned={planned}
            onOpen={setSubject}
            onAddSongs={hasRoomForLibrary ? undefined : () => setAdding(true)}
          />
          {notes && (
            <section aria-label="Notes" dir="auto" tabIndex={0} className="card notes">
              {notes}
            </section>
          )}
          <RunningOrder planned={planned} firstSet={outline.firstSet} rows={rows} onOpen={setSubject} />
        </div>
        {hasRoomForLibrary && (
          <aside aria-label="Library" className="library-panel">
            <h2>Library</h2>
            <p id={LIBRARY_HINT_ID} className="small">
              Click a song to add it, or drag it into place.
            </p>
            {library}
          </aside>
        )}
      </div>
      {isAdding && !hasRoomForLibrary && (
        <Dialog title="Add songs" onClose={() => setAdding(false)}>
          {library}
        </Dialog>
      )}
      {subject && (
        <EditorDialog planned={planned} subject={subject} onMove={move} onClose={() => setSubject(null)} />
      )}
    </DragDropProvider>
  );
}
