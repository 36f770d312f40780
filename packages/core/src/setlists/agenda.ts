import { lastEditedAt, type Setlist } from '../records';
import { compareText } from '../text';

interface AgendaSection<Entry> {
  title: 'Upcoming' | 'No date' | 'Past';
  setlists: Entry[];
}

/** The setlists that are not deleted: the next gig first, then undated lists, then past gigs, latest first. */
export function agendaOf<Entry extends Setlist>(all: Iterable<Entry>, today: string): AgendaSection<Entry>[] {
  const live = [...all]
    .filter(({ deleted }) => !deleted)
    .sort((one, other) => lastEditedAt(other.history) - lastEditedAt(one.history));
  const byDate = (one: Entry, other: Entry) => compareText(one.gigDate ?? '', other.gigDate ?? '');

  const sections: AgendaSection<Entry>[] = [
    { title: 'Upcoming', setlists: live.filter(({ gigDate }) => gigDate && gigDate >= today).sort(byDate) },
    { title: 'No date', setlists: live.filter(({ gigDate }) => !gigDate) },
    {
      title: 'Past',
      setlists: live
        .filter(({ gigDate }) => gigDate && gigDate < today)
        .sort((one, other) => byDate(other, one)),
    },
  ];
  return sections.filter(({ setlists }) => setlists.length > 0);
}
