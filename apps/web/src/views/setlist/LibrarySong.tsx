import { Feedback, PointerActivationConstraints, PointerSensor } from '@dnd-kit/dom';
import { useDraggable } from '@dnd-kit/react';
import { useSongSummary } from '@downstage/client/library';
import { soundingKey } from '@downstage/core/chords';
import { lastPlayedLabel, type LastPlayed } from '@downstage/core/setlists';
import { durationLabel } from '@downstage/core/songs';
import { dotted } from '@downstage/core/text';
import { clsx } from 'clsx';
import { Check, Plus } from 'lucide-react';
import { MatchingLine } from '../../components/MatchingLine';
import { KeyTile } from '../../components/Tiles';
import { LIBRARY_SONG } from './useDragging';

export const LIBRARY_HINT_ID = 'library-hint';

/** A click, a key or a finger adds the song or scrolls. Only a mouse that travels drags it. */
const SENSORS = [
  PointerSensor.configure({
    activationConstraints: () => [new PointerActivationConstraints.Distance({ value: 6 })],
    preventActivation: ({ pointerType }) => pointerType === 'touch',
  }),
];
const LEAVES_A_COPY = [Feedback.configure({ feedback: 'clone', dropAnimation: null })];

interface LibrarySongProps {
  songId: string;
  lyricQuery: string | null;
  isListed: boolean;
  played: LastPlayed | undefined;
  isDraggable: boolean;
  onAdd: (songId: string) => void;
}

export function LibrarySong({ songId, lyricQuery, isListed, played, isDraggable, onAdd }: LibrarySongProps) {
  const song = useSongSummary(songId);
  const { ref } = useDraggable({
    id: songId,
    type: LIBRARY_SONG,
    data: { title: song?.title },
    sensors: SENSORS,
    plugins: LEAVES_A_COPY,
  });
  if (!song) return null;
  const lastPlayed = lastPlayedLabel(played);

  return (
    <button
      ref={isDraggable ? ref : undefined}
      type="button"
      className="list-choice library-song"
      // dnd-kit would describe it as something to drag with the keyboard.
      aria-roledescription="button"
      aria-describedby={isDraggable ? LIBRARY_HINT_ID : undefined}
      onClick={() => onAdd(songId)}
    >
      <KeyTile name={soundingKey(song)} />
      <span className="words one-line">
        <span className="strong">{song.title}</span>
        <span className="small">
          {lyricQuery ? (
            <MatchingLine songId={songId} query={lyricQuery} />
          ) : (
            dotted(durationLabel(song), song.artist)
          )}
        </span>
        {lastPlayed && (
          <span title={lastPlayed} className={clsx('small', played?.dayAtThisVenue && 'amber')}>
            {lastPlayed}
          </span>
        )}
      </span>
      {isListed ? (
        <Check role="img" aria-label="Add again" className="green" />
      ) : (
        <Plus role="img" aria-label="Add" />
      )}
    </button>
  );
}
