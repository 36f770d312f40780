import { useLibrary, useRecentlyDeleted } from '@downstage/client/library';
import { useAgenda } from '@downstage/client/setlists';
import { formatCount } from '@downstage/core/text';
import { dayParts } from '@downstage/core/time';
import { ArrowDownUp, CalendarDays, ListMusic, Music, Trash, type LucideIcon } from 'lucide-react';
import { NavLink, type NavLinkProps } from 'react-router';
import { Brand } from '../components/Brand';
import { Words } from '../components/ui';
import { useSyncLook } from '../hooks/useSyncLook';
import { setlistPath } from '../paths';

const GIGS_SHOWN = 4;

interface SideLinkProps extends Pick<NavLinkProps, 'to' | 'end'> {
  icon: LucideIcon;
  label: string;
  figure?: string;
}

function SideLink({ icon: Icon, label, figure, ...link }: SideLinkProps) {
  return (
    <NavLink className="side-link" title={label} {...link}>
      <Icon />
      <span className="side-label">{label}</span> {figure && <span className="side-figure">{figure}</span>}
    </NavLink>
  );
}

const counted = (count: number) => (count > 0 ? formatCount(count) : undefined);

function shortDay(day: string) {
  const { dayOfMonth, month } = dayParts(day);
  return `${dayOfMonth} ${month}`;
}

function SyncLine() {
  const { icon: Icon, colour, title, detail } = useSyncLook();
  return (
    <div className="side-sync" data-testid="sync-status" title={`${title}. ${detail}`}>
      <Icon className={colour} />
      <Words oneLine title={title} hint={detail} />
    </div>
  );
}

export function Sidebar() {
  const songCount = useLibrary(({ complete, catalogue }) => (complete ? catalogue.length : 0));
  const email = useLibrary(({ link }) => link?.user.email ?? '');
  const deleted = useRecentlyDeleted();
  const agenda = useAgenda();
  const gigs = agenda.find(({ title }) => title === 'Upcoming')?.setlists.slice(0, GIGS_SHOWN);

  return (
    <nav aria-label="Main" className="sidebar">
      <Brand />
      <div className="side-group">
        <p className="kicker">Library</p>
        <SideLink to="/songs" icon={Music} label="Songs" figure={counted(songCount)} />
        <SideLink
          to="/setlists"
          icon={ListMusic}
          label="Setlists"
          figure={counted(agenda.flatMap(({ setlists }) => setlists).length)}
        />
      </div>
      {gigs && (
        <div className="side-group side-gigs">
          <p className="kicker">Next gigs</p>
          {gigs.map(({ id, name, gigDate }) => (
            <SideLink
              key={id}
              to={setlistPath(id)}
              icon={CalendarDays}
              label={name}
              figure={shortDay(gigDate ?? '')}
            />
          ))}
        </div>
      )}
      <div className="side-group">
        <p className="kicker">Manage</p>
        <SideLink to="/import" icon={ArrowDownUp} label="Import and export" />
        <SideLink
          to="/account/deleted"
          icon={Trash}
          label="Recently deleted"
          figure={counted(deleted.length)}
        />
      </div>
      <div className="side-foot">
        <SyncLine />
        <NavLink to="/account" end className="side-link side-account" title="Account">
          <span aria-hidden className="avatar">
            {[...email][0]}
          </span>
          <Words oneLine title="Account" hint={email} />
        </NavLink>
      </div>
    </nav>
  );
}
