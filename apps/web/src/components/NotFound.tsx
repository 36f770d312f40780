import { useLongSync } from '@downstage/client/sync';
import { MapPinOff } from 'lucide-react';
import { LinkButton, Loading, StateCard } from './ui';

export function NotFound({ what }: { what: 'page' | 'song' | 'setlist' }) {
  // A bookmark can be opened before the first sync has brought what it points to.
  const longSync = useLongSync();
  const list = what === 'setlist' ? 'setlists' : 'songs';
  if (longSync && what !== 'page') return <Loading label={longSync.label} />;
  return (
    <div className="page">
      <StateCard
        icon={MapPinOff}
        title={`There is no such ${what}`}
        message="Check the address, and that you are signed in to the right account."
      >
        <LinkButton to={`/${list}`}>Go to your {list}</LinkButton>
      </StateCard>
    </div>
  );
}
