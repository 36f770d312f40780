import { useSong } from '@downstage/client/library';
import { useChart } from '@downstage/client/transposing';
import type { Song } from '@downstage/core/records';
import { playedKey, type PlannedSong } from '@downstage/core/setlists';
import { durationLabel, tempoLabel } from '@downstage/core/songs';
import { dotted } from '@downstage/core/text';
import { ChartView } from '../../components/chart/ChartView';
import { CHART_LAYOUTS } from './layouts';
import { usePreparing } from './preparing';
import { PrintedPdf } from './PrintedPdf';
import { Sheet } from './Sheet';

function LoadedSheet({ entry, song }: { entry: PlannedSong; song: Song }) {
  const chart = useChart(song, entry.item);

  function content() {
    if (entry.song.hasLyrics) return <ChartView chart={chart} song={song} />;
    if (song.pdfId) return <PrintedPdf key={song.pdfId} attachmentId={song.pdfId} />;
    return <p className="quiet">This song has no chart.</p>;
  }

  return (
    <Sheet
      title={`${entry.number}. ${song.title}`}
      subtitle={dotted(song.artist, tempoLabel(song), durationLabel(song), entry.item.note)}
      corner={<strong>{playedKey(entry)}</strong>}
      layouts={CHART_LAYOUTS}
      source={chart}
    >
      {content()}
    </Sheet>
  );
}

/** A song's chart or, if it has only a PDF, that file's pages. */
export function SongSheet({ entry }: { entry: PlannedSong }) {
  const song = useSong(entry.song.id);
  usePreparing(!song);
  return song && <LoadedSheet entry={entry} song={song} />;
}
