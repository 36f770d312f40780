import { useSongSummary } from '@downstage/client/library';
import { useMatchingLine } from '@downstage/client/songs';
import { soundingKey } from '@downstage/core/chords';
import { GAPS } from '@downstage/core/design';
import { durationLabel, tempoLabel } from '@downstage/core/songs';
import { dotted } from '@downstage/core/text';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label, MAX_FONT_SCALE } from '../ui';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { KeyTile } from './KeyTile';
import { SyncMark } from './SyncMark';

/** Rows share one height, so a list can place any of 10,000 without measuring. It grows with the system's text. */
export const useSongRowHeight = () =>
  Math.max(64, Math.round(24 + 40 * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)));

function MatchingLine({ songId, query }: { songId: string; query: string }) {
  const { text, busy } = useMatchingLine(songId, query);
  return (
    <Label variant="small" tone="green" numberOfLines={1} aria-busy={busy}>
      {text}
    </Label>
  );
}

export interface SongRowProps extends TouchableProps {
  songId: string;
  /** Shows the line of the lyrics that holds this, in place of the details. */
  lyricQuery?: string | null;
  /** Replaces the artist and tempo. */
  details?: string | null;
  trailing?: ReactNode;
}

export function SongRow({ songId, lyricQuery, details, trailing, style, ...touchable }: SongRowProps) {
  const song = useSongSummary(songId);
  const height = useSongRowHeight();
  if (!song) return null;
  const subtitle =
    details ?? dotted(song.artist, tempoLabel(song), song.audioId && 'MP3', song.pdfId && 'PDF');
  const duration = durationLabel(song);
  return (
    <Touchable testID="song-row" style={[styles.row, { height }, style]} {...touchable}>
      <KeyTile name={soundingKey(song)} />
      <View style={styles.words}>
        <Label variant="strong" numberOfLines={1} style={styles.start}>
          {song.title}
        </Label>
        {lyricQuery ? (
          <MatchingLine songId={songId} query={lyricQuery} />
        ) : (
          subtitle !== '' && (
            <Label variant="small" tone="second" numberOfLines={1} style={styles.start}>
              {subtitle}
            </Label>
          )
        )}
      </View>
      <View style={styles.end}>
        {duration !== null && (
          <Label variant="hint" tone="third" figures>
            {duration}
          </Label>
        )}
        <SyncMark record={song} />
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.medium, paddingHorizontal: GAPS.page },
  words: { flex: 1, gap: GAPS.hair },
  start: { textAlign: 'left' },
  end: { alignItems: 'flex-end' },
});
