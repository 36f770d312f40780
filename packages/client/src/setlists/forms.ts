import type { BreakItem, Setlist, SongItem } from '@downstage/core/records';
import {
  breakFieldNames,
  breakForm,
  breakPlaces,
  detailsForm,
  distinctSongs,
  lengthsForm,
  noteForm,
  setName,
  timingForm,
  timingOf,
} from '@downstage/core/setlists';
import { useState } from 'react';
import { useClient } from '../context';
import { saveFromEditor } from '../library';
import { differences } from './differences';
import { insertBreak, saveItemForm } from './orderActions';
import { createSetlist, saveSongLengths, saveTiming } from './setlistActions';
import { useSheetForm } from './useSheetForm';
import type { PlannedSetlist } from './views';

export function useNewSetlistForm(
  songIds: readonly string[],
  onCreated: (setlistId: string) => void,
  onClose: () => void,
) {
  const client = useClient();
  return useSheetForm(
    detailsForm(null),
    (details) => createSetlist(client, details, songIds).then(onCreated),
    onClose,
  );
}

export function useDetailsForm(setlist: Setlist, onClose: () => void) {
  const { library } = useClient();
  const [opened] = useState(setlist);
  return useSheetForm(
    detailsForm(opened),
    (details) => saveFromEditor(library, 'setlists', opened, details),
    onClose,
  );
}

export function useTimingForm({ setlist, plan }: PlannedSetlist, onClose: () => void) {
  const client = useClient();
  const [opened] = useState(() => timingOf(setlist, plan));
  const form = useSheetForm(
    timingForm(opened),
    (timing) => saveTiming(client, setlist.id, opened, timing),
    onClose,
  );
  const breaks = opened.breaks.map(({ id }, index) => ({
    id,
    length: { name: breakFieldNames(id).length, label: `Break ${index + 1}` },
    target: { name: breakFieldNames(id).target, label: `${setName(index + 2)} length` },
  }));
  return { form, breaks };
}

export function useLengthsForm({ plan }: PlannedSetlist, onClose: () => void) {
  const client = useClient();
  const [songs] = useState(() => distinctSongs(plan).filter(({ durationSec }) => durationSec === null));
  return {
    songs,
    form: useSheetForm(lengthsForm(songs), (lengths) => saveSongLengths(client, lengths), onClose),
  };
}

/** The break goes after the given song, or else after the last one, until it is stepped elsewhere. */
export function useNewBreakForm(
  { setlist, plan }: PlannedSetlist,
  afterItemId: string | undefined,
  onClose: () => void,
) {
  const client = useClient();
  const [afterId, setAfterId] = useState(afterItemId);
  const places = breakPlaces(plan);
  const after = places.find(({ item }) => item.id === afterId) ?? places.at(-1);
  const stepTo = (offset: number) => {
    const place = after && places[places.indexOf(after) + offset];
    return place && (() => setAfterId(place.item.id));
  };
  return {
    form: useSheetForm(
      breakForm(null),
      (values) => insertBreak(client, setlist.id, after?.item.id, values),
      onClose,
    ),
    place: after ? `After ${after.number}. ${after.song.title}` : '',
    earlier: stepTo(-1),
    later: stepTo(1),
  };
}

export function useBreakForm(setlistId: string, item: BreakItem, onClose: () => void) {
  const client = useClient();
  const [opened] = useState(item);
  return useSheetForm(
    breakForm(opened),
    (values) => saveItemForm(client, setlistId, opened, differences(opened, values)),
    onClose,
  );
}

export function useNoteForm(setlistId: string, item: SongItem, onClose: () => void) {
  const client = useClient();
  const [opened] = useState(item);
  return useSheetForm(
    noteForm(item),
    (values) => saveItemForm(client, setlistId, opened, differences(opened, values)),
    onClose,
  );
}
