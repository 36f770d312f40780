import { useClient } from '@downstage/client';
import { confirmAndDelete } from '@downstage/client/library';
import { lyricsSearchUrl } from '@downstage/core/lyricsSearch';
import type { Song } from '@downstage/core/records';
import { Copy, Globe, ListPlus, Pencil, Printer, Trash } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { AddToSetlistDialog } from '../../components/setlists/AddToSetlistDialog';
import { Button, LinkButton, Menu, type MenuAction } from '../../components/ui';
import { songEditorPath } from '../../paths';
import { copyText } from '../../services/copyText';

export function SongActions({ song }: { song: Song }) {
  const client = useClient();
  const navigate = useNavigate();
  const [isAdding, setAdding] = useState(false);
  const stopAdding = () => setAdding(false);
  const searchUrl = lyricsSearchUrl(song.title, song.artist ?? '');

  async function remove() {
    if (await confirmAndDelete(client, 'songs', [song.id])) await navigate('/songs', { replace: true });
  }

  const actions: MenuAction[] = [];
  if (searchUrl)
    actions.push({ label: 'Search lyrics', icon: Globe, run: () => open(searchUrl, '_blank', 'noreferrer') });
  if (song.lyrics) {
    actions.push(
      { label: 'Copy lyrics', icon: Copy, run: () => copyText(client, song.lyrics, 'Lyrics copied') },
      { label: 'Print', icon: Printer, run: () => print() },
    );
  }
  actions.push({ label: 'Delete', icon: Trash, destructive: true, run: remove });

  return (
    <>
      <Button icon={ListPlus} onClick={() => setAdding(true)}>
        Add to setlist
      </Button>
      <LinkButton to={songEditorPath(song.id)} state={{ fromSongPage: true }} kind="solid" icon={Pencil}>
        Edit
      </LinkButton>
      <Menu label="More" actions={actions} />
      {isAdding && <AddToSetlistDialog songIds={[song.id]} onAdded={stopAdding} onClose={stopAdding} />}
    </>
  );
}
