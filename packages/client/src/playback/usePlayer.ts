import { offeredLength } from '@downstage/core/media';
import type { Song } from '@downstage/core/records';
import { formatLength } from '@downstage/core/time';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../context';
import { changeRecords } from '../library';
import { createPlayer, type Player, type PlayerState } from './createPlayer';
import type { AudioPlayer } from './types';
import { useAttachedFile } from './useAttachedFile';

export type PlayableSong = Pick<Song, 'id' | 'title' | 'artist' | 'durationSec' | 'audioId'>;

/** A player for a song's MP3. It stops when the file changes, on unmount, and while it is not `active`. */
export function usePlayer(audio: AudioPlayer, { audioId, title, artist }: PlayableSong, active = true) {
  const player = useMemo(() => createPlayer(audio), [audio]);
  const file = useAttachedFile(audioId);
  const [loads, setLoads] = useState(0);
  const uri = active && file.state === 'ready' ? file.uri : null;

  // A new title that arrives by sync must not stop the music.
  const open = useEffectEvent((address: string) => player.open({ uri: address, title, artist }));
  useEffect(() => (uri ? open(uri) : undefined), [uri, loads]);

  return { player, file, reload: () => setLoads(loads + 1) };
}

/** The position changes several times a second, so only a leaf component should select it. */
export function usePlayback<Selected>(player: Player, select: (state: PlayerState) => Selected): Selected {
  return useStore(player.store, select);
}

/** The offer to time an untimed song by its MP3, or null. */
export function useLengthOffer(player: Player, song: PlayableSong) {
  const { library, notices } = useClient();
  const durationSec = usePlayback(player, (track) => offeredLength(song.durationSec, track.durationSec));
  if (durationSec === null) return null;
  return {
    label: `Use ${formatLength(durationSec)} as the song’s length`,
    accept: () => notices.attempt(changeRecords(library, 'songs', [song.id], { durationSec })),
  };
}
