import { useSong } from '@downstage/client/library';
import { useChart } from '@downstage/client/transposing';
import type { Song, SongItem } from '@downstage/core/records';
import { playedKey, type PlannedSong } from '@downstage/core/setlists';
import { durationLabel, tempoLabel } from '@downstage/core/songs';
import { dotted } from '@downstage/core/text';
import { ChartView } from '../../components/chart/ChartView';
import { usePreparing } from './preparing';
import { PrintedPdf } from './PrintedPdf';

function PrintedChart({ song, item }: { song: Song; item: SongItem }) {
  return <ChartView chart={useChart(song, item)} song={song} />;
}

/** A song's chart or, if it has only a PDF, that file's pages. */
export function SongSheet({ entry }: { entry: PlannedSong }) {
  const { number, item, song: summary } = entry;
  const song = useSong(summary.id);
  usePreparing(!song);

  function content() {
    if (summary.hasLyrics) return song && <PrintedChart song={song} item={item} />;
    if (summary.pdfId) return <PrintedPdf key={summary.pdfId} attachmentId={summary.pdfId} />;
    return <p className="quiet">This song has no chart.</p>;
  }

  return (
    <article aria-label={summary.title} className="sheet">
      <header className="sheet-header">
        <div>
          <h2>
            {number}. <bdi>{summary.title}</bdi>
          </h2>
          <p>{dotted(summary.artist, tempoLabel(summary), durationLabel(summary), item.note)}</p>
        </div>
        <strong>{playedKey(entry)}</strong>
      </header>
      {content()}
    </article>
  );
}
