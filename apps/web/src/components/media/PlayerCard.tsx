import {
  useLengthOffer,
  usePlayback,
  usePlayer,
  type PlayableSong,
  type Player,
} from '@downstage/client/playback';
import { formatLength } from '@downstage/core/time';
import { Pause, Play, Repeat, Timer } from 'lucide-react';
import { createAudioPlayer } from '../../services/audioPlayer';
import { Button, IconButton } from '../ui';
import { FileWait } from './FileWait';

const audio = createAudioPlayer();

function Transport({ player }: { player: Player }) {
  const { loaded, playing, looping, positionSec, durationSec } = usePlayback(player, (state) => state);
  const [elapsed, total] = [formatLength(positionSec), formatLength(Math.round(durationSec))];
  return (
    <fieldset className="transport" disabled={!loaded}>
      <IconButton
        icon={playing ? Pause : Play}
        label={playing ? 'Pause MP3' : 'Play MP3'}
        className="solid"
        onClick={() => player.setPlaying(!playing)}
      />
      <span className="small">{elapsed}</span>
      <input
        type="range"
        aria-label="Position in the track"
        aria-valuetext={`${elapsed} of ${total}`}
        max={Math.round(durationSec)}
        value={Math.floor(positionSec)}
        onChange={(event) => player.seek(event.target.valueAsNumber)}
      />
      <span className="small">{total}</span>
      <IconButton
        icon={Repeat}
        label="Loop"
        aria-pressed={looping}
        onClick={() => player.setLooping(!looping)}
      />
    </fieldset>
  );
}

export function PlayerCard({ song }: { song: PlayableSong }) {
  const { player, file } = usePlayer(audio, song);
  const failed = usePlayback(player, (state) => state.failed);
  const offer = useLengthOffer(player, song);
  return (
    <div className="player">
      {file.state === 'ready' && !failed ? (
        <Transport player={player} />
      ) : (
        <FileWait kind="mp3" file={file} isDamaged={failed} />
      )}
      {offer && (
        <Button kind="plain" icon={Timer} onClick={offer.accept}>
          {offer.label}
        </Button>
      )}
    </div>
  );
}
