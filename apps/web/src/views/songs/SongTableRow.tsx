import { useSongSummary } from '@downstage/client/library';
import { soundingKey } from '@downstage/core/chords';
import { durationLabel, tempoLabel } from '@downstage/core/songs';
import { Link } from 'react-router';
import { MatchingLine } from '../../components/MatchingLine';
import { SyncMark } from '../../components/RecordStanding';
import { KeyTile } from '../../components/Tiles';
import { songPath } from '../../paths';
import type { Selection } from './useSelection';

interface SongTableRowProps {
  songId: string;
  index: number;
  lyricQuery: string | null;
  isCurrent: boolean;
  selection: Selection;
  onFocus: () => void;
}

export function SongTableRow({
  songId,
  index,
  lyricQuery,
  isCurrent,
  selection,
  onFocus,
}: SongTableRowProps) {
  const song = useSongSummary(songId);
  if (!song) return null;
  return (
    <div role="row" aria-rowindex={index + 2} className="song-row" onFocus={onFocus}>
      <div role="cell" className="column-tick">
        <label>
          <input
            type="checkbox"
            tabIndex={-1}
            aria-label={`Select ${song.title}`}
            checked={selection.has(songId)}
            // React reports a checkbox's click as its change.
            onChange={({ nativeEvent }) => selection.toggle(songId, (nativeEvent as MouseEvent).shiftKey)}
          />
        </label>
      </div>
      <div role="cell" className="column-key">
        <KeyTile name={soundingKey(song)} />
      </div>
      <div role="cell" className="column-title">
        <span className="words one-line">
          <Link to={songPath(songId)} tabIndex={isCurrent ? 0 : -1} className="strong covering">
            {song.title}
          </Link>
          {lyricQuery ? (
            <span className="small">
              <MatchingLine songId={songId} query={lyricQuery} />
            </span>
          ) : (
            <span className="small artist-below">{song.artist}</span>
          )}
        </span>
        {song.audioId && <span className="tag file-tag">MP3</span>}
        {song.pdfId && <span className="tag file-tag">PDF</span>}
        <SyncMark record={song} />
      </div>
      <div role="cell" className="column-artist">
        {song.artist}
      </div>
      <div role="cell" className="column-tempo">
        {tempoLabel(song)}
      </div>
      <div role="cell" className="column-duration">
        {durationLabel(song)}
      </div>
    </div>
  );
}
