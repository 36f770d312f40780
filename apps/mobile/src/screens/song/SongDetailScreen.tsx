import { useClient } from '@downstage/client';
import { restoreRecords, useSong, useSongSummary } from '@downstage/client/library';
import { soundingKey } from '@downstage/core/chords';
import { GAPS } from '@downstage/core/design';
import { shownNotes } from '@downstage/core/records';
import { durationLabel, tempoLabel } from '@downstage/core/songs';
import { dotted } from '@downstage/core/text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGrowingChart } from '../../components/chart/useGrowingChart';
import { PlayerCard } from '../../components/media/PlayerCard';
import { KeyTile } from '../../components/songs/KeyTile';
import { SyncMark } from '../../components/songs/SyncMark';
import {
  Banner,
  Button,
  Hero,
  HERO_TILE,
  IconButton,
  Label,
  Page,
  PageScroll,
  PushedHeader,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { AddToSetlistSheet } from '../setlists/AddToSetlistSheet';
import { SongContent } from './SongContent';
import { SongMenu } from './SongMenu';
import { SongNotes } from './SongNotes';

export function SongDetailScreen({ navigation, route }: ScreenProps<'SongDetail'>) {
  const { songId } = route.params;
  const client = useClient();
  const song = useSong(songId);
  const summary = useSongSummary(songId);
  const { lineLimit, scrollProps } = useGrowingChart();
  const [isHeroGone, setHeroGone] = useState(false);
  const [addsToSetlist, setAddsToSetlist] = useState(false);
  if (!song || !summary) return <Page>{null}</Page>;

  const edit = () => navigation.navigate('SongEditor', { songId });
  const notes = shownNotes(song);
  const details = dotted(tempoLabel(song), durationLabel(song));
  return (
    <Page>
      <PushedHeader title={isHeroGone ? song.title : ''}>
        <IconButton icon={Pencil} label="Edit" onPress={edit} />
        <SongMenu song={song} />
      </PushedHeader>
      <PageScroll
        {...scrollProps}
        contentContainerStyle={styles.body}
        onScroll={(event) => {
          scrollProps.onScroll(event);
          setHeroGone(event.nativeEvent.contentOffset.y > HERO_TILE);
        }}
      >
        <Hero tile={<KeyTile name={soundingKey(summary)} size={HERO_TILE} />} title={song.title}>
          {!!song.artist && (
            <Label tone="second" style={styles.artist}>
              {song.artist}
            </Label>
          )}
          {details !== '' && (
            <Label variant="hint" tone="third" figures>
              {details}
            </Label>
          )}
          <SyncMark record={song} />
        </Hero>
        {!!song.syncMessage && <Banner text={`The server refused this song. ${song.syncMessage}`} />}
        {song.deleted ? (
          <Banner tone="amber" text="This song has been deleted.">
            <Button kind="plain" label="Restore" onPress={() => restoreRecords(client, 'songs', [songId])} />
          </Banner>
        ) : (
          <View style={styles.actions}>
            <Button
              kind="solid"
              icon={Play}
              label="Perform"
              onPress={() => navigation.navigate('Performance', { songId })}
              style={styles.action}
            />
            <Button
              icon={ListPlus}
              label="Add to setlist"
              onPress={() => setAddsToSetlist(true)}
              style={styles.action}
            />
          </View>
        )}
        {notes !== '' && <SongNotes notes={notes} />}
        <SongContent song={song} hasLyrics={summary.hasLyrics} lineLimit={lineLimit} onEdit={edit} />
      </PageScroll>
      {!!song.audioId && (
        <View style={styles.player}>
          <PlayerCard song={song} />
        </View>
      )}
      <AddToSetlistSheet songIds={[songId]} visible={addsToSetlist} onClose={() => setAddsToSetlist(false)} />
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { gap: GAPS.medium, paddingTop: 0 },
  artist: { textAlign: 'left' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: GAPS.small },
  action: { flexGrow: 1 },
  player: { paddingHorizontal: GAPS.medium, paddingBottom: GAPS.medium },
});
