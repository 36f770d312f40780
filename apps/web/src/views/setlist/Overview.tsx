import { useChangesFromOriginal, type PlannedSetlist } from '@downstage/client/setlists';
import { gigLabel, type SetlistOutline } from '@downstage/core/setlists';
import { clsx } from 'clsx';
import { Clock, GitCompare, TimerOff } from 'lucide-react';
import { DateTile } from '../../components/Tiles';
import { PageHeader } from '../../components/ui';
import type { Subject } from './dialogs/EditorDialog';

interface OverviewProps {
  planned: PlannedSetlist;
  outline: SetlistOutline;
  onOpen: (subject: Subject) => void;
}

/** The setlist's name and figures. Each extra figure appears once there is a use for it, and opens its dialog. */
export function Overview({ planned, outline, onOpen }: OverviewProps) {
  const { setlist } = planned;
  const changes = useChangesFromOriginal(planned);
  const facts = [
    { type: 'timing', icon: Clock, text: outline.show },
    { type: 'lengths', icon: TimerOff, text: outline.untimed },
    {
      type: 'changes',
      icon: GitCompare,
      text: changes && `${changes.summary} from “${changes.original.name}”`,
    },
  ] as const;

  const details = (
    <>
      <span>{gigLabel(setlist)}</span>
      <div className="setlist-facts">
        <strong data-testid="setlist-totals">{outline.totals}</strong>
        {facts.map(
          ({ type, icon: Icon, text }) =>
            text && (
              <button
                key={type}
                type="button"
                className={clsx(type === 'lengths' && 'amber')}
                onClick={() => onOpen({ type })}
              >
                <Icon />
                {text}
              </button>
            ),
        )}
      </div>
    </>
  );
  return (
    <PageHeader
      kicker="Setlist"
      title={setlist.name}
      tile={<DateTile day={setlist.gigDate} className="hero" />}
      details={details}
    />
  );
}
