import { useSong } from '@downstage/client/library';
import { useItemKey, useNoteForm } from '@downstage/client/setlists';
import { useChart } from '@downstage/client/transposing';
import type { Song, SongItem } from '@downstage/core/records';
import { movesToOtherSets, setName, type PlannedSong } from '@downstage/core/setlists';
import { ArrowUpDown, FileMusic } from 'lucide-react';
import { useRef } from 'react';
import { useNavigate } from 'react-router';
import { ChartView } from '../../../components/chart/ChartView';
import { TransposeControl } from '../../../components/transposing/TransposeControl';
import { Banner, Button, Dialog, Field, Form } from '../../../components/ui';
import { useBackToClose } from '../../../hooks/useBackToClose';
import { songPath } from '../../../paths';
import type { MoveRow, SetlistDialogProps } from './types';

function ItemKey({ setlistId, song, item }: { setlistId: string; song: Song; item: SongItem }) {
  const { control, explanation, followSong } = useItemKey(setlistId, song, item);
  const chart = useChart(song, item);
  return (
    <div className="group">
      <h3 className="kicker">{control.caption}</h3>
      <TransposeControl {...control} />
      <p className="quiet">
        {explanation}{' '}
        {followSong && (
          <button type="button" className="link" onClick={followSong}>
            Follow the song
          </button>
        )}
      </p>
      {chart.lines.length > 0 && (
        <section aria-label="Chart" tabIndex={0} className="card item-chart">
          <ChartView chart={chart} song={song} />
        </section>
      )}
    </div>
  );
}

interface SongItemDialogProps extends SetlistDialogProps {
  opened: PlannedSong;
  onMove: MoveRow;
}

/** Key and capo are saved as they change, and the note on any way out. */
export function SongItemDialog({ planned: { setlist, plan }, opened, onMove, onClose }: SongItemDialogProps) {
  const navigate = useNavigate();
  const current = plan.songs.find(({ item }) => item.id === opened.item.id) ?? opened;
  const { item } = current;
  const song = useSong(item.songId);
  const afterSaving = useRef(onClose);
  const form = useNoteForm(setlist.id, item, () => afterSaving.current());

  const saveThen = (next: () => void) => () => {
    afterSaving.current = next;
    return form.submit();
  };

  const moveTo = (toIndex: number) => () => {
    onMove(item.id, toIndex);
    onClose();
  };

  useBackToClose(saveThen(onClose));

  if (!song) return null;
  return (
    <Dialog title={song.title} onClose={saveThen(onClose)}>
      <Form onSubmit={saveThen(onClose)}>
        <Field label="Note" placeholder="Shown here, on paper and on stage" {...form.field('note')} />
        <ItemKey setlistId={setlist.id} song={song} item={item} />
        <Banner text={form.failure} />
        <div className="dialog-actions">
          {movesToOtherSets(plan, current).map(({ setNumber, toIndex }) => (
            <Button key={setNumber} kind="plain" icon={ArrowUpDown} onClick={saveThen(moveTo(toIndex))}>
              Move to {setName(setNumber)}
            </Button>
          ))}
          <Button kind="plain" icon={FileMusic} onClick={saveThen(() => navigate(songPath(song.id)))}>
            Open song
          </Button>
          <Button type="submit" kind="solid">
            Done
          </Button>
        </div>
      </Form>
    </Dialog>
  );
}
