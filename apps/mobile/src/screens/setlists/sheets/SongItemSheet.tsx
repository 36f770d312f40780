import { useSong } from '@downstage/client/library';
import { useItemKey, useNoteForm, type PlannedSetlist } from '@downstage/client/setlists';
import { TOUCH_TARGET } from '@downstage/core/design';
import type { Song, SongItem } from '@downstage/core/records';
import { breakPlaces, movesToOtherSets, setName, type PlannedSong } from '@downstage/core/setlists';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Coffee from 'lucide-react-native/icons/coffee';
import FileMusic from 'lucide-react-native/icons/file-music';
import Play from 'lucide-react-native/icons/play';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransposeControl } from '../../../components/transposing/TransposeControl';
import { Button, Field, Group, Label, Row } from '../../../components/ui';
import { useStackNavigation } from '../../../navigation/routes';
import type { SheetControl } from '../useSheet';
import { FormSheet } from './FormSheet';

function ItemKey({ setlistId, song, item }: { setlistId: string; song: Song; item: SongItem }) {
  const { control, explanation, followSong } = useItemKey(setlistId, song, item);
  return (
    <View>
      <TransposeControl {...control} inline />
      <View style={styles.following}>
        <Label variant="hint" tone="second" style={styles.explanation}>
          {explanation}
        </Label>
        {followSong && <Button kind="plain" label="Follow the song" onPress={followSong} />}
      </View>
    </View>
  );
}

interface SongItemSheetProps extends SheetControl {
  planned: PlannedSetlist;
  opened: PlannedSong;
  onInsertBreak: () => void;
  onMove: (itemId: string, toIndex: number) => void;
}

/** Key and capo are saved as they change, and the note before the sheet leads anywhere else. */
export function SongItemSheet({
  planned: { setlist, plan },
  opened,
  onInsertBreak,
  onMove,
  visible,
  onClose,
}: SongItemSheetProps) {
  const { navigate } = useStackNavigation();
  const current = plan.songs.find(({ item }) => item.id === opened.item.id) ?? opened;
  const { item } = current;
  const song = useSong(item.songId);
  const form = useNoteForm(setlist.id, item, onClose);
  const nextStep = useRef<() => void>(undefined);

  const leaveFor =
    (step?: () => void, leave = form.submit) =>
    () => {
      nextStep.current = step;
      return leave();
    };

  return (
    <FormSheet
      form={{ ...form, submit: leaveFor() }}
      action="Done"
      title={current.song.title}
      visible={visible}
      onClose={leaveFor(undefined, form.cancel)}
      onHidden={() => nextStep.current?.()}
    >
      {song && <ItemKey setlistId={setlist.id} song={song} item={item} />}
      <Field label="Note" placeholder="Shown here and on stage" enterKeyHint="done" {...form.field('note')} />
      <Group>
        <Row
          icon={Play}
          title="Perform from here"
          onPress={leaveFor(() => navigate('Performance', { setlistId: setlist.id, itemId: item.id }))}
        />
        {breakPlaces(plan).includes(current) && (
          <Row icon={Coffee} title="Insert break after" onPress={leaveFor(onInsertBreak)} />
        )}
        {movesToOtherSets(plan, current).map(({ setNumber, toIndex }) => (
          <Row
            key={setNumber}
            icon={ArrowUpDown}
            title={`Move to ${setName(setNumber)}`}
            onPress={leaveFor(() => onMove(item.id, toIndex))}
          />
        ))}
        <Row
          icon={FileMusic}
          title="Open song"
          onPress={leaveFor(() => navigate('SongDetail', { songId: item.songId }))}
        />
      </Group>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  following: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  explanation: { flex: 1 },
});
