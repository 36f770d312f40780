import { convertPaste } from '@downstage/core/charts';
import type { Song } from '@downstage/core/records';
import { changedTexts, readSongForm, songToForm } from '@downstage/core/songs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FileChoices } from '../attachments';
import { useClient } from '../context';
import { DISCARD_QUESTION, useForm } from '../forms';
import { readDraft, writeDraft, type Draft } from './drafts';
import { saveSong } from './saveSong';

const DRAFT_PAUSE_MS = 400;

export type SongEditor = ReturnType<typeof useSongEditor>;

/** Edits a song as it was when the editor opened, or a new one. Later versions are merged in on saving. */
export function useSongEditor(song: Song | null) {
  const client = useClient();
  const { preferences } = client.services;
  const [opened, setOpened] = useState(song);
  const [files, setFiles] = useState<FileChoices>({});
  const [converted, setConverted] = useState<string | null>(null);
  const hasDraft = useRef(false);
  const isFinished = useRef(false);

  function finish() {
    isFinished.current = true;
    writeDraft(preferences, opened);
  }

  const form = useForm({
    initial: songToForm(opened),
    read: (texts) => readSongForm(opened, texts),
    async save(changes) {
      const id = await saveSong(client, opened, changes, files);
      finish();
      return id;
    },
  });
  const { texts } = form;
  const isTyped = Object.keys(changedTexts(songToForm(opened), texts)).length > 0;

  const restoreDraft = useEffectEvent((draft: Draft | undefined) => {
    if (!draft || isTyped) return;
    setOpened(draft.opened);
    form.setTexts(draft.texts);
    client.notices.show('Your unsaved text is back');
  });
  const lookForDraft = useEffectEvent(() => void readDraft(preferences, opened).then(restoreDraft));
  useEffect(() => lookForDraft(), []);

  function keepDraft() {
    if (hasDraft.current && !isFinished.current)
      writeDraft(preferences, opened, isTyped ? { opened, texts } : undefined);
  }

  const afterPause = useEffectEvent(keepDraft);
  useEffect(() => {
    hasDraft.current ||= isTyped;
    const timer = setTimeout(afterPause, DRAFT_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [opened, texts, isTyped]);

  function setLyrics(lyrics: string) {
    setConverted(convertPaste(texts.lyrics, lyrics));
    form.set('lyrics', lyrics);
  }

  return {
    ...form,
    opened,
    files,
    setFiles,
    setLyrics,
    /** Runs by itself at each pause in the typing. */
    keepDraft,
    dirty: isTyped || Object.values(files).some((file) => file !== undefined),
    /** Offered when the last change pasted chords above words. */
    conversion:
      converted === null ? null : { apply: () => setLyrics(converted), dismiss: () => setConverted(null) },

    /** Saves and carries on from the saved version, with whatever was typed meanwhile. */
    async saveAndStay(): Promise<string | null> {
      const id = await form.submit();
      if (!id) return null;
      const [saved = null] = await client.library.readSongs([id]);
      isFinished.current = false;
      setOpened(saved);
      setFiles({});
      form.setTexts((latest) => ({ ...songToForm(saved), ...changedTexts(texts, latest) }));
      return id;
    },

    /** Whether the editor may close: at once after a save, and otherwise only if the user says so. */
    async mayLeave(): Promise<boolean> {
      if (isFinished.current) return true;
      const discards = await client.questions.confirm(DISCARD_QUESTION);
      if (discards) finish();
      return discards;
    },
  };
}
