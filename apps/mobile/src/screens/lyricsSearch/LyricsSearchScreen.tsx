import { useClient } from '@downstage/client';
import { GAPS } from '@downstage/core/design';
import { lyricsSearchUrl } from '@downstage/core/lyricsSearch';
import { songFieldSchemas } from '@downstage/core/records';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, Field, IconButton, Label, Page, PushedHeader } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import type { ScreenProps } from '../../navigation/routes';
import { SearchResults } from './SearchResults';

const NOTHING_COPIED = 'Nothing is copied yet. Select the lyrics on the page and choose Copy.';

export function LyricsSearchScreen({ navigation, route: { params } }: ScreenProps<'LyricsSearch'>) {
  const { notices } = useClient();
  const { clipboard } = useDevice();
  const [title, setTitle] = useState(params.title);
  const [artist, setArtist] = useState(params.artist);
  const url = lyricsSearchUrl(title, artist);
  // Counted, so that searching for the same words again returns to the results.
  const [search, setSearch] = useState({ url, count: 0 });

  function searchAgain() {
    Keyboard.dismiss();
    setSearch({ url, count: search.count + 1 });
  }

  async function paste() {
    const pastedLyrics = await clipboard.read();
    const problem = pastedLyrics.trim()
      ? songFieldSchemas.lyrics.safeParse(pastedLyrics).error?.issues[0]?.message
      : NOTHING_COPIED;
    if (problem) notices.showError(problem);
    else navigation.popTo('SongEditor', { songId: params.songId, pastedLyrics });
  }

  const field = {
    style: styles.field,
    enterKeyHint: 'search',
    autoCorrect: false,
    onSubmitEditing: searchAgain,
  } as const;

  return (
    <Page>
      <PushedHeader title="Search lyrics">
        <IconButton kind="filled" tone="green" icon={Search} label="Search" onPress={searchAgain} />
      </PushedHeader>
      <View style={styles.form}>
        <Field label="Title" value={title} onChangeText={setTitle} {...field} />
        <Field label="Artist" value={artist} onChangeText={setArtist} {...field} />
      </View>
      <SearchResults key={search.count} url={search.url} onRetry={searchAgain} />
      <View style={styles.footer}>
        <Label variant="small" tone="second" style={styles.hint}>
          Copy the lyrics from a page, then paste them here.
        </Label>
        <Button
          kind="solid"
          icon={ClipboardPaste}
          label="Paste into the song"
          onPress={() => notices.attempt(paste())}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: GAPS.small,
    paddingHorizontal: GAPS.page,
    paddingBottom: GAPS.medium,
  },
  field: { flex: 1 },
  footer: { gap: GAPS.small, paddingHorizontal: GAPS.page, paddingVertical: GAPS.medium },
  hint: { textAlign: 'center' },
});
