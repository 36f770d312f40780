import type { SongEditor } from '@downstage/client/songs';
import { insertTag, type EditorTag, type TextSelection } from '@downstage/core/charts';
import { useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Ties the tag toolbar to the lyrics field's cursor. */
export function useLyricsCursor({ texts: { lyrics }, setLyrics }: SongEditor) {
  const ref = useRef<TextInput>(null);
  const cursor = useRef<TextSelection>(null);
  // Set only for the moment after an insert: a selection that stays controlled fights Android's keyboard.
  const [selection, setSelection] = useState<TextSelection>();

  function insert(tag: EditorTag) {
    const inserted = insertTag(lyrics, cursor.current ?? { start: lyrics.length, end: lyrics.length }, tag);
    ref.current?.focus();
    cursor.current = inserted.selection;
    setLyrics(inserted.text);
    setSelection(inserted.selection);
  }

  const inputProps = {
    value: lyrics,
    selection,
    onChangeText(text) {
      setSelection(undefined);
      setLyrics(text);
    },
    onSelectionChange({ nativeEvent }) {
      cursor.current = nativeEvent.selection;
      setSelection(undefined);
    },
  } satisfies TextInputProps;

  return { insert, inputProps: { ...inputProps, ref } };
}
