import { useLibrary } from '@downstage/client/library';
import { dotted } from '@downstage/core/text';
import { useEffect } from 'react';
import { Link, useMatches } from 'react-router';
import { setlistPath, songPath } from '../paths';

interface Crumb {
  label: string;
  to: string;
}

/** A route's `handle`. The song or setlist in its address goes between the two. */
export interface Place {
  section?: Crumb;
  leaf?: string;
}

function useCrumbs(): Crumb[] {
  const { handle = {}, params = {} } = useMatches().at(-1) ?? {};
  const { section, leaf } = handle as Place;
  const song = useLibrary(({ songs }) => songs.get(params.songId ?? ''));
  const setlist = useLibrary(({ setlists }) => setlists.get(params.setlistId ?? ''));
  return [
    section,
    song && { label: song.title, to: songPath(song.id) },
    setlist && { label: setlist.name, to: setlistPath(setlist.id) },
    leaf ? { label: leaf, to: '' } : undefined,
  ].filter((crumb) => crumb !== undefined);
}

/** Also names the browser's tab, and with it bookmarks and saved PDFs. */
export function Breadcrumbs() {
  const crumbs = useCrumbs();
  const title = dotted(...crumbs.map(({ label }) => label).slice(crumbs.length > 1 ? 1 : 0), 'Downstage');
  useEffect(() => {
    document.title = title;
    return () => {
      document.title = 'Downstage';
    };
  }, [title]);

  return (
    <nav aria-label="Breadcrumbs" className="breadcrumbs">
      <ol>
        {crumbs.map(({ label, to }, index) => (
          <li key={to}>
            {index < crumbs.length - 1 ? (
              <Link to={to}>{label}</Link>
            ) : (
              <span aria-current="page">{label}</span>
            )}
          </li>
        ))}
      </ol>
    </nav>
  );
}
