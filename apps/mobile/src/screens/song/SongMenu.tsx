import { useClient } from '@downstage/client';
import { confirmAndDelete } from '@downstage/client/library';
import type { Song } from '@downstage/core/records';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Globe from 'lucide-react-native/icons/globe';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton, MenuSheet, type MenuAction } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useStackNavigation } from '../../navigation/routes';

export function SongMenu({ song }: { song: Song }) {
  const client = useClient();
  const { clipboard } = useDevice();
  const navigation = useStackNavigation();
  const [visible, setVisible] = useState(false);

  const searchLyrics = () =>
    navigation.navigate('LyricsSearch', { songId: song.id, title: song.title, artist: song.artist ?? '' });

  async function copyLyrics() {
    if (await client.notices.attempt(clipboard.write(song.lyrics))) client.notices.show('Lyrics copied');
  }

  async function remove() {
    if (await confirmAndDelete(client, 'songs', [song.id])) navigation.goBack();
  }

  const actions: MenuAction[] = [
    { label: 'Search lyrics', icon: Globe, run: searchLyrics },
    ...(song.lyrics ? [{ label: 'Copy lyrics', icon: Copy, run: copyLyrics }] : []),
    { label: 'Delete', icon: Trash, destructive: true, run: remove },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={() => setVisible(true)} />
      <MenuSheet visible={visible} title={song.title} actions={actions} onClose={() => setVisible(false)} />
    </>
  );
}
