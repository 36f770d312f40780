import { useAgenda } from '@downstage/client/setlists';
import { gigLabel } from '@downstage/core/setlists';
import { Link } from 'react-router';
import { DateTile } from '../../components/Tiles';
import { Group, Words } from '../../components/ui';
import { setlistPath } from '../../paths';

export function SongSetlists({ songId }: { songId: string }) {
  const holders = useAgenda().flatMap(({ title, setlists }) =>
    setlists
      .filter(({ items }) => items.some((item) => item.type === 'song' && item.songId === songId))
      .map((setlist) => ({ setlist, isPast: title === 'Past' })),
  );
  return (
    <Group label="In setlists">
      <div className="song-setlists">
        {holders.map(({ setlist, isPast }) => (
          <Link key={setlist.id} to={setlistPath(setlist.id)} className="list-choice">
            <DateTile day={setlist.gigDate} isPast={isPast} />
            <Words oneLine title={setlist.name} hint={gigLabel(setlist)} />
          </Link>
        ))}
        {holders.length === 0 && <p className="quiet">Not in a setlist yet.</p>}
      </div>
    </Group>
  );
}
