import { useChangesFromOriginal, type PlannedSetlist } from '@downstage/client/setlists';
import { shownNotes } from '@downstage/core/records';
import { gigLabel, type SetlistOutline } from '@downstage/core/setlists';
import { clsx } from 'clsx';
import { Clock, GitCompare, Pencil, Printer, Share2, TimerOff } from 'lucide-react';
import { RecordBanners } from '../../components/RecordStanding';
import { useSetlistActions } from '../../components/setlists/useSetlistActions';
import { DateTile } from '../../components/Tiles';
import { Button, IconButton, LinkButton, Menu, PageHeader } from '../../components/ui';
import { floorSheetPath } from '../../paths';
import type { Subject } from './dialogs/EditorDialog';

interface OverviewProps {
  planned: PlannedSetlist;
  outline: SetlistOutline;
  onOpen: (subject: Subject) => void;
}

export function Overview({ planned, outline, onOpen }: OverviewProps) {
  const { setlist } = planned;
  const { copy, remove } = useSetlistActions(setlist.id);
  const changes = useChangesFromOriginal(planned);
  const notes = shownNotes(setlist).trim();
  const facts = [
    { type: 'timing', icon: Clock, text: outline.show },
    { type: 'lengths', icon: TimerOff, text: outline.untimed },
    {
      type: 'changes',
      icon: GitCompare,
      text: changes && `${changes.summary} from “${changes.original.name}”`,
    },
  ] as const;

  return (
    <div className="stack">
      <PageHeader
        kicker="Setlist"
        title={setlist.name}
        tile={<DateTile day={setlist.gigDate} className="hero" />}
        details={
          <>
            <strong data-testid="setlist-totals">{outline.totals}</strong>
            <span>{gigLabel(setlist)}</span>
          </>
        }
      />
      <RecordBanners kind="setlists" record={setlist} />
      <div className="overview-tools">
        <div className="cluster">
          <LinkButton to={floorSheetPath(setlist.id)} kind="solid" icon={Printer}>
            Print
          </LinkButton>
          <Button icon={Share2} onClick={() => onOpen({ type: 'share' })}>
            Share
          </Button>
          <IconButton icon={Pencil} label="Edit details" onClick={() => onOpen({ type: 'details' })} />
          <Menu label="More" actions={setlist.deleted ? [copy] : [copy, remove]} />
        </div>
        {facts.map(
          ({ type, icon: Icon, text }) =>
            text && (
              <button
                key={type}
                type="button"
                className={clsx('chip', type === 'lengths' && 'amber washed')}
                onClick={() => onOpen({ type })}
              >
                <Icon />
                {text}
              </button>
            ),
        )}
      </div>
      {notes && (
        <section aria-label="Notes" dir="auto" tabIndex={0} className="card notes">
          {notes}
        </section>
      )}
    </div>
  );
}
