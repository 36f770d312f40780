import { useAgenda } from '@downstage/client/setlists';
import { countOf } from '@downstage/core/text';
import { EMPTY_STATES } from '@downstage/core/wording';
import { ListMusic, Plus } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { NewSetlistDialog } from '../../components/setlists/DetailsDialogs';
import { Button, PageHeader, StateCard } from '../../components/ui';
import { setlistPath } from '../../paths';
import { SetlistCard } from './SetlistCard';

export function SetlistsPage() {
  const navigate = useNavigate();
  const agenda = useAgenda();
  const [isCreating, setCreating] = useState(false);
  const count = agenda.flatMap(({ setlists }) => setlists).length;
  const create = (
    <Button kind="solid" icon={Plus} onClick={() => setCreating(true)}>
      New setlist
    </Button>
  );

  return (
    <div className="page">
      <PageHeader kicker="Library" title="Setlists" details={count > 0 && countOf(count, 'setlist')}>
        {count > 0 && create}
      </PageHeader>
      {count === 0 && (
        <StateCard icon={ListMusic} {...EMPTY_STATES.setlists}>
          {create}
        </StateCard>
      )}
      {agenda.map(({ title, setlists }) => (
        <section key={title} aria-label={title} className="group">
          <h2 className="kicker">{title}</h2>
          <ul className="setlist-grid">
            {setlists.map(({ id }) => (
              <SetlistCard key={id} setlistId={id} isPast={title === 'Past'} />
            ))}
          </ul>
        </section>
      ))}
      {isCreating && (
        <NewSetlistDialog
          songIds={[]}
          onCreated={(id) => navigate(setlistPath(id))}
          onClose={() => setCreating(false)}
        />
      )}
    </div>
  );
}
