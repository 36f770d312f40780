import { useSetlistPlan } from '@downstage/client/setlists';
import { gigLabel, totalsLabel, untimedLabel } from '@downstage/core/setlists';
import { countOf, dotted } from '@downstage/core/text';
import { EMPTY_STATES } from '@downstage/core/wording';
import { Printer, Share2 } from 'lucide-react';
import { useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { SyncMark } from '../../components/RecordStanding';
import { ShareDialog } from '../../components/setlists/ShareDialog';
import { useSetlistActions } from '../../components/setlists/useSetlistActions';
import { DateTile } from '../../components/Tiles';
import { Menu, Words } from '../../components/ui';
import { floorSheetPath, setlistPath } from '../../paths';

/** More than two lines of a card can hold. */
const TITLES_NAMED = 12;

export function SetlistCard({ setlistId, isPast }: { setlistId: string; isPast: boolean }) {
  const navigate = useNavigate();
  const planned = useSetlistPlan(setlistId);
  const { copy, remove } = useSetlistActions(setlistId);
  const [isSharing, setSharing] = useState(false);
  if (!planned) return null;

  const { setlist, plan } = planned;
  const untimed = untimedLabel(plan.totals);
  const titles = plan.songs.slice(0, TITLES_NAMED).map(({ song }) => song.title);
  const share = { label: 'Share', icon: Share2, run: () => setSharing(true) };
  const print = { label: 'Print', icon: Printer, run: () => navigate(floorSheetPath(setlistId)) };
  const name = (
    <Link to={setlistPath(setlistId)} className="covering">
      {setlist.name}
    </Link>
  );

  return (
    <li className="card setlist-card">
      <div className="setlist-card-top">
        <DateTile day={setlist.gigDate} isPast={isPast} className="medium" />
        <Words title={name} hint={gigLabel(setlist)} />
        <Menu label={`More for ${setlist.name}`} actions={[copy, share, print, remove]} />
      </div>
      <p className="setlist-card-songs">{titles.join(', ') || EMPTY_STATES.runningOrder.title}</p>
      <p className="cluster setlist-card-totals">
        {dotted(totalsLabel(plan.totals), plan.sets.length > 1 && countOf(plan.sets.length, 'set'))}
        {untimed && <span className="tag amber">{untimed}</span>}
        <SyncMark record={setlist} />
      </p>
      {isSharing && <ShareDialog setlist={setlist} onClose={() => setSharing(false)} />}
    </li>
  );
}
