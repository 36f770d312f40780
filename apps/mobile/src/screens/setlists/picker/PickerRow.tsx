import { useSongSummary } from '@downstage/client/library';
import { useMatchingLine } from '@downstage/client/songs';
import { soundingKey } from '@downstage/core/chords';
import { CORNERS, GAPS } from '@downstage/core/design';
import { durationLabel, tempoLabel } from '@downstage/core/songs';
import { dotted } from '@downstage/core/text';
import { memo } from 'react';
import { View } from 'react-native';
import { useSongRowHeight } from '../../../components/songs/SongRow';
import { Label, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../theme';

interface PickerRowProps {
  songId: string;
  lyricQuery: string | null;
  position: number;
  isListed: boolean;
  lastPlayed: string | null;
  wasPlayedHere: boolean;
  onToggle: (songId: string) => void;
}

function SungLine({ songId, query }: { songId: string; query: string }) {
  return useMatchingLine(songId, query).text;
}

export const PickerRow = memo(function PickerRow(props: PickerRowProps) {
  const { songId, lyricQuery, position, isListed, lastPlayed, wasPlayedHere, onToggle } = props;
  const styles = useStyles();
  const song = useSongSummary(songId);
  const height = useSongRowHeight();
  if (!song) return null;
  return (
    <Touchable
      role="checkbox"
      aria-checked={position > 0}
      style={[styles.row, { height }]}
      onPress={() => onToggle(songId)}
    >
      <View aria-hidden style={[styles.tick, position > 0 && styles.ticked]}>
        {position > 0 && (
          <Label variant="label" tone="onSolid" allowFontScaling={false} figures>
            {position}
          </Label>
        )}
      </View>
      <View style={styles.fill}>
        <View style={styles.line}>
          <Label variant="strong" numberOfLines={1} style={styles.text}>
            {song.title}
          </Label>
          <Label variant="hint" tone="third" figures>
            {durationLabel(song)}
          </Label>
        </View>
        <View style={styles.line}>
          <Label variant="small" tone={lyricQuery ? 'green' : 'second'} numberOfLines={1} style={styles.text}>
            {lyricQuery ? (
              <SungLine songId={songId} query={lyricQuery} />
            ) : (
              dotted(soundingKey(song), song.artist, tempoLabel(song))
            )}
          </Label>
          {isListed && (
            <Label variant="small" tone="green">
              In this setlist
            </Label>
          )}
        </View>
        {lastPlayed && (
          <Label variant="small" tone={wasPlayedHere ? 'amber' : 'third'} numberOfLines={1}>
            {lastPlayed}
          </Label>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.medium, paddingHorizontal: GAPS.page },
  tick: {
    minWidth: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: CORNERS.pill,
  },
  ticked: { borderColor: palette.solid, backgroundColor: palette.solid },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAPS.small },
  text: { flex: 1, textAlign: 'left' },
}));
