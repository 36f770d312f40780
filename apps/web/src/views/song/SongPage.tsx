import { useSong, useSongSummary } from '@downstage/client/library';
import { soundingKey } from '@downstage/core/chords';
import { shownNotes } from '@downstage/core/records';
import { durationLabel, tempoLabel } from '@downstage/core/songs';
import { dotted } from '@downstage/core/text';
import { useParams } from 'react-router';
import { PlayerCard } from '../../components/media/PlayerCard';
import { NotFound } from '../../components/NotFound';
import { RecordBanners } from '../../components/RecordStanding';
import { KeyTile } from '../../components/Tiles';
import { Group, PageHeader } from '../../components/ui';
import { SongActions } from './SongActions';
import { SongContent } from './SongContent';
import { SongSetlists } from './SongSetlists';

export function SongPage() {
  const { songId = '' } = useParams();
  const summary = useSongSummary(songId);
  const song = useSong(songId);
  if (!summary) return <NotFound what="song" />;
  if (!song) return null;

  const notes = shownNotes(song).trim();
  return (
    <div key={songId} className="page narrow">
      <PageHeader
        kicker="Song"
        title={song.title}
        tile={<KeyTile name={soundingKey(summary)} className="hero" />}
        details={dotted(song.artist, tempoLabel(song), durationLabel(song))}
      >
        {!song.deleted && <SongActions song={song} />}
      </PageHeader>
      <RecordBanners kind="songs" record={song} />
      <div className="song-layout">
        <div className="stack song-extras">
          {song.audioId && (
            <Group label="MP3">
              <PlayerCard key={song.audioId} song={song} />
            </Group>
          )}
          {notes && (
            <Group label="Notes">
              <p dir="auto" tabIndex={0} className="notes">
                {notes}
              </p>
            </Group>
          )}
        </div>
        <SongContent song={song} hasLyrics={summary.hasLyrics} />
        {!song.deleted && <SongSetlists songId={songId} />}
      </div>
    </div>
  );
}
