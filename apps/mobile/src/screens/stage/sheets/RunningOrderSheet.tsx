import { useClient } from '@downstage/client';
import { useSongSearch } from '@downstage/client/songs';
import { GAPS } from '@downstage/core/design';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SongList } from '../../../components/songs/SongList';
import { SongRow } from '../../../components/songs/SongRow';
import { Label, SearchField, Sheet } from '../../../components/ui';
import { useStage } from '../StageContext';
import { JumpList } from './JumpList';

function Requests({ query, onPicked }: { query: string; onPicked: () => void }) {
  const { notices } = useClient();
  const stage = useStage();
  async function play(songId: string) {
    if (await notices.attempt(stage.playRequest(songId))) onPicked();
  }
  return (
    <SongList
      search={useSongSearch(query)}
      resetKey={query}
      renderSong={(songId, lyricQuery) => (
        <SongRow songId={songId} lyricQuery={lyricQuery} onPress={() => void play(songId)} />
      )}
    />
  );
}

function OrderOrRequests({ onClose }: { onClose: () => void }) {
  const [query, setQuery] = useState('');
  function close() {
    // While the field has the focus, it takes the pedal's keys.
    Keyboard.dismiss();
    onClose();
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
        <Label variant="small" tone="second">
          Search to play a request, then return to this place.
        </Label>
      </View>
      {query.trim() === '' ? <JumpList onPicked={close} /> : <Requests query={query} onPicked={close} />}
    </>
  );
}

export function RunningOrderSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  return (
    <Sheet visible={visible} title="Running order" onClose={onClose} holdsList>
      <OrderOrRequests onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { gap: GAPS.small, paddingHorizontal: GAPS.page, paddingBottom: GAPS.small },
});
