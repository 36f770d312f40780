import {
  useLengthOffer,
  usePlayback,
  usePlayer,
  type PlayableSong,
  type Player,
} from '@downstage/client/playback';
import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { DAMAGED_ADVICE, KIND_LABELS, missingLabel, transferLabel } from '@downstage/core/media';
import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { themedStyles } from '../../theme';
import { Button, Glyph, IconButton, Label, type Icon } from '../ui';
import { SeekBar } from './SeekBar';

interface PlayerCardProps {
  song: PlayableSong;
  /** One bare row, for the stage bar. */
  compact?: boolean;
}

/** Plays a song's MP3 while its screen is in front. It draws nothing for a song without one. */
export function PlayerCard(props: PlayerCardProps) {
  return props.song.audioId ? <SongPlayer key={props.song.audioId} {...props} /> : null;
}

function SongPlayer({ song, compact }: PlayerCardProps) {
  const styles = useStyles();
  const { player, file, reload } = usePlayer(useDevice().audio, song, useIsFocused());
  const failed = usePlayback(player, (state) => state.failed);
  const offer = useLengthOffer(player, song);

  const message = (icon: Icon, title: string, detail?: string, retry?: () => void) => (
    <View style={[styles.row, styles.message]}>
      <Glyph icon={icon} tone={failed ? 'red' : 'second'} />
      <View style={styles.words}>
        <Label variant="label">{title}</Label>
        {!compact && !!detail && (
          <Label variant="small" tone="second">
            {detail}
          </Label>
        )}
      </View>
      {retry && <Button kind="plain" label="Retry" onPress={retry} />}
    </View>
  );

  function content() {
    if (failed) return message(CircleAlert, KIND_LABELS.mp3.damaged, DAMAGED_ADVICE, reload);
    if (file.state === 'missing') return message(CloudOff, missingLabel('mp3'), file.reason, file.retry);
    if (file.state === 'downloading')
      return message(CloudDownload, transferLabel('Downloading', file.progress));
    return <Transport player={player} compact={compact} />;
  }

  if (compact) return content();
  return (
    <View style={styles.card}>
      {content()}
      {offer && <Button kind="plain" icon={Timer} label={offer.label} onPress={offer.accept} />}
    </View>
  );
}

function Transport({ player, compact }: { player: Player; compact?: boolean }) {
  const styles = useStyles();
  const loaded = usePlayback(player, (state) => state.loaded);
  const playing = usePlayback(player, (state) => state.playing);
  const looping = usePlayback(player, (state) => state.looping);
  return (
    <View style={styles.row}>
      <IconButton
        // On stage the solid disc belongs to auto-scroll.
        kind={compact ? 'filled' : 'solid'}
        icon={playing ? Pause : Play}
        label={playing ? 'Pause MP3' : 'Play MP3'}
        disabled={!loaded}
        onPress={() => player.setPlaying(!playing)}
      />
      <SeekBar player={player} />
      <IconButton
        role="switch"
        aria-checked={looping}
        icon={Repeat}
        label="Loop"
        tone={looping ? 'green' : 'second'}
        disabled={!loaded}
        style={looping && styles.looping}
        onPress={() => player.setLooping(!looping)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: 10,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: CORNERS.sheet,
    backgroundColor: palette.card,
    boxShadow: `0 8px 20px -10px ${palette.backdrop}`,
  },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { paddingLeft: GAPS.small },
  words: { flex: 1, gap: GAPS.hair },
  looping: { backgroundColor: palette.greenWash },
}));
