import { useClient } from '@downstage/client';
import { changeRecords } from '@downstage/client/library';
import { useChart, useTransposing } from '@downstage/client/transposing';
import type { Song } from '@downstage/core/records';
import { EMPTY_STATES } from '@downstage/core/wording';
import { FileText } from 'lucide-react';
import { useState } from 'react';
import { ChartView } from '../../components/chart/ChartView';
import { ChordsSwitch } from '../../components/chart/ChordsSwitch';
import { PdfCard } from '../../components/media/PdfCard';
import { TransposeControl } from '../../components/transposing/TransposeControl';
import { LinkButton, Segmented, StateCard } from '../../components/ui';
import { songEditorPath } from '../../paths';

const VIEWS = { chart: 'Lyrics', pdf: 'PDF' };

function SongChart({ song }: { song: Song }) {
  const { library, notices } = useClient();
  return (
    <div className="card">
      <div className="card-tools">
        <TransposeControl
          {...useTransposing(song)}
          onChange={(change) => notices.attempt(changeRecords(library, 'songs', [song.id], change))}
        />
        <ChordsSwitch />
      </div>
      <ChartView chart={useChart(song)} song={song} />
    </div>
  );
}

/** The chart or the PDF, with a choice when the song has both. */
export function SongContent({ song, hasLyrics }: { song: Song; hasLyrics: boolean }) {
  const [view, setView] = useState<keyof typeof VIEWS>('chart');
  const { pdfId } = song;

  function content() {
    if (pdfId && (view === 'pdf' || !hasLyrics)) return <PdfCard key={pdfId} attachmentId={pdfId} />;
    if (hasLyrics) return <SongChart song={song} />;
    return (
      <StateCard icon={FileText} {...EMPTY_STATES.lyrics}>
        <LinkButton to={songEditorPath(song.id)} state={{ fromSongPage: true }}>
          Add lyrics
        </LinkButton>
      </StateCard>
    );
  }

  return (
    <div className="stack song-content">
      {hasLyrics && pdfId && <Segmented label="Show" choices={VIEWS} value={view} onChange={setView} />}
      {content()}
    </div>
  );
}
