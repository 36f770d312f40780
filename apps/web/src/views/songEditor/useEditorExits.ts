import { useClient } from '@downstage/client';
import type { SongEditor } from '@downstage/client/songs';
import { useEffect, useEffectEvent } from 'react';
import { useBeforeUnload, useBlocker, useLocation, useNavigate, type Location } from 'react-router';
import { songEditorPath, songPath } from '../../paths';

/** Names one spell in the editor. It lasts through the change of address when a new song is first saved. */
export const sittingOf = ({ state, key }: Location<{ sitting?: string } | null>) => state?.sitting ?? key;

/** The two ways of saving, and the guard that every other way out of the editor must pass. */
export function useEditorExits(editor: SongEditor) {
  const { library, notices } = useClient();
  const navigate = useNavigate();
  const location = useLocation();
  const sitting = sittingOf(location);
  const { dirty } = editor;

  useBeforeUnload((leaving) => {
    editor.keepDraft();
    if (dirty) leaving.preventDefault();
  });
  const blocker = useBlocker(({ nextLocation }) => dirty && nextLocation.state?.sitting !== sitting);
  const ask = useEffectEvent(async () =>
    (await editor.mayLeave()) ? blocker.proceed?.() : blocker.reset?.(),
  );
  useEffect(() => {
    if (blocker.state === 'blocked') void ask();
  }, [blocker]);

  /** Goes back when the song's page is just behind, so that it is not in the history twice. */
  function leave(songId = editor.opened?.id) {
    if (location.state?.fromSongPage) return navigate(-1);
    return navigate(songId ? songPath(songId) : '/songs', { replace: true });
  }

  return {
    close: () => leave(),

    async saveAndLeave() {
      const songId = await editor.submit();
      if (songId) await leave(songId);
    },

    async saveAndStay() {
      const songId = await editor.saveAndStay();
      if (!songId) return;
      notices.show('Saved');
      const to = songEditorPath(songId);
      if (to === location.pathname) return;
      // The new address must find its song at once, or the editor would be mounted anew.
      await library.openSong(songId);
      await navigate(to, { replace: true, preventScrollReset: true, state: { sitting } });
    },
  };
}
