import { fieldProps } from '@downstage/client/forms';
import { useSong } from '@downstage/client/library';
import { useSongEditor } from '@downstage/client/songs';
import { GAPS } from '@downstage/core/design';
import type { Song } from '@downstage/core/records';
import { HINTS } from '@downstage/core/wording';
import { usePreventRemove } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { AttachmentRows } from '../../components/media/AttachmentRows';
import { Button, Field, Page, PageScroll, PushedHeader } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { EditorDock } from './EditorDock';
import { SongFields } from './SongFields';
import { useLyricsCursor } from './useLyricsCursor';

const TALLEST_LYRICS = 420;

function SongEditor({ song, navigation, route }: ScreenProps<'SongEditor'> & { song: Song | null }) {
  const editor = useSongEditor(song);
  const { insert, inputProps } = useLyricsCursor(editor);
  const scroll = useRef<ScrollView>(null);
  const lyricsTop = useRef(0);
  // The lyrics box shrinks to the room above the keyboard and scrolls inside, so the cursor stays in view.
  const [room, setRoom] = useState(Infinity);

  usePreventRemove(editor.dirty, ({ data }) => {
    void editor.mayLeave().then((may) => may && navigation.dispatch(data.action));
  });

  const { songId, pastedLyrics } = route.params;
  const takePaste = useEffectEvent((pasted: string) => {
    editor.setLyrics([editor.texts.lyrics, pasted].filter(Boolean).join('\n\n'));
    navigation.setParams({ pastedLyrics: undefined });
  });
  useEffect(() => {
    if (pastedLyrics) takePaste(pastedLyrics);
  }, [pastedLyrics]);

  function keepLyricsInView() {
    if (inputProps.ref.current?.isFocused()) scroll.current?.scrollTo({ y: lyricsTop.current });
  }

  async function save() {
    const savedId = await editor.submit();
    if (savedId) navigation.popTo('SongDetail', { songId: savedId });
    else scroll.current?.scrollTo({ y: 0 });
  }

  const { title, artist } = editor.texts;
  return (
    <Page>
      <PushedHeader title={song ? 'Edit song' : 'New song'}>
        <Button kind="solid" label="Save" disabled={editor.busy} onPress={save} />
      </PushedHeader>
      <PageScroll
        ref={scroll}
        onLayout={({ nativeEvent }) => {
          setRoom(nativeEvent.layout.height - GAPS.small);
          keepLyricsInView();
        }}
      >
        <SongFields editor={editor} />
        <Button
          kind="plain"
          icon={Globe}
          label="Search lyrics"
          onPress={() => navigation.navigate('LyricsSearch', { songId, title, artist })}
          style={styles.search}
        />
        <View onLayout={({ nativeEvent }) => (lyricsTop.current = nativeEvent.layout.y)}>
          <Field
            multiline
            scrollEnabled
            label="Lyrics"
            placeholder={HINTS.lyrics}
            autoCorrect={false}
            spellCheck={false}
            error={editor.errors.lyrics}
            style={{ height: Math.min(TALLEST_LYRICS, room) }}
            {...inputProps}
          />
        </View>
        <Field multiline label="Notes" {...fieldProps(editor, 'notes')} />
        <AttachmentRows song={editor.opened} changes={editor.files} onChange={editor.setFiles} />
      </PageScroll>
      <EditorDock editor={editor} onInsert={insert} />
    </Page>
  );
}

export function SongEditorScreen(props: ScreenProps<'SongEditor'>) {
  const { songId } = props.route.params;
  const song = useSong(songId ?? '');
  return songId && !song ? <Page>{null}</Page> : <SongEditor {...props} song={song ?? null} />;
}

const styles = StyleSheet.create({
  // It shares a line with the label of the lyrics.
  search: {
    zIndex: 1,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    marginTop: -GAPS.page,
    marginBottom: -GAPS.page * 2,
    marginRight: -GAPS.medium,
  },
});
