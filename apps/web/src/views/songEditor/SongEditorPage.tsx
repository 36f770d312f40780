import { useSong, useSongSummary } from '@downstage/client/library';
import { useLocation, useParams } from 'react-router';
import { NotFound } from '../../components/NotFound';
import { SongEditor } from './SongEditor';
import { sittingOf } from './useEditorExits';

export function SongEditorPage() {
  const { songId = '' } = useParams();
  const sitting = sittingOf(useLocation());
  const summary = useSongSummary(songId);
  const song = useSong(songId);
  if (songId && !summary) return <NotFound what="song" />;
  if (songId && !song) return null;
  return <SongEditor key={sitting} song={song ?? null} />;
}
