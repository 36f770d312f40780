import { useLibrary } from '@downstage/client/library';
import { useSongSearch } from '@downstage/client/songs';
import { useLongSync } from '@downstage/client/sync';
import { countOf } from '@downstage/core/text';
import { EMPTY_STATES } from '@downstage/core/wording';
import { FolderInput, Music, Plus, RefreshCw, SearchX } from 'lucide-react';
import { SearchField } from '../../components/SearchField';
import { Banner, LinkButton, PageHeader, StateCard } from '../../components/ui';
import { SelectionBar } from './SelectionBar';
import { SongTable } from './SongTable';
import { useSelection } from './useSelection';
import { useTableView } from './useTableView';

function SearchableSongs() {
  const [view, changeView, rememberQuery] = useTableView();
  const search = useSongSearch(view.query, view.sort, view.descending);
  const selection = useSelection(search.ids);
  return (
    <div aria-busy={!search.settled}>
      <div className="table-tools">
        <SearchField
          label="Search titles, artists and lyrics"
          value={view.query}
          onChangeText={(query) => changeView({ query })}
          onBlur={rememberQuery}
        />
        <span role="status" className="small">
          {view.query.trim() !== '' && countOf(search.ids.length, 'match', 'matches')}
        </span>
        {selection.ids.length > 0 && <SelectionBar selection={selection} />}
      </div>
      {search.ids.length > 0 ? (
        <SongTable search={search} view={view} onChangeView={changeView} selection={selection} />
      ) : (
        search.settled && <StateCard icon={SearchX} {...EMPTY_STATES.search} />
      )}
    </div>
  );
}

const WAYS_IN = (
  <>
    <LinkButton to="/import" icon={FolderInput}>
      Import
    </LinkButton>
    <LinkButton to="/songs/new" kind="solid" icon={Plus}>
      Add song
    </LinkButton>
  </>
);

export function SongsPage() {
  const count = useLibrary(({ complete, catalogue }) => (complete ? catalogue.length : null));
  const longSync = useLongSync();
  const size = count === null ? 'Counting…' : countOf(count, 'song');
  return (
    <div className="page">
      <PageHeader kicker="Library" title="Songs" details={count !== 0 && size}>
        {count !== 0 && WAYS_IN}
      </PageHeader>
      <Banner tone="green" icon={RefreshCw} text={longSync?.label} />
      {count !== 0 && <SearchableSongs />}
      {count === 0 && !longSync && (
        <StateCard icon={Music} {...EMPTY_STATES.library}>
          {WAYS_IN}
        </StateCard>
      )}
    </div>
  );
}
