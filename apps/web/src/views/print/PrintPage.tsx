import { useSetlistPlan, type PlannedSetlist } from '@downstage/client/setlists';
import { ListMusic, Printer } from 'lucide-react';
import type { ComponentType, ReactNode } from 'react';
import { NavLink, useParams } from 'react-router';
import { NotFound } from '../../components/NotFound';
import { Button, LinkButton, PageHeader, StateCard } from '../../components/ui';
import { floorSheetPath, setlistPath, songbookPath } from '../../paths';
import { useIsPreparing } from './preparing';

interface PrintPageProps {
  description: string;
  options?: ReactNode;
  Sheets: ComponentType<PlannedSetlist>;
}

function PrintButton() {
  const isPreparing = useIsPreparing();
  return (
    <Button kind="solid" icon={Printer} busy={isPreparing} disabled={isPreparing} onClick={() => print()}>
      Print or save as PDF
    </Button>
  );
}

/** The frame around a printout. Only the sheets inside it reach the paper. */
export function PrintPage({ description, options, Sheets }: PrintPageProps) {
  const planned = useSetlistPlan(useParams().setlistId);

  if (!planned) return <NotFound what="setlist" />;
  const { id, name } = planned.setlist;
  const isEmpty = planned.plan.songs.length === 0;

  return (
    <div className="page print-page">
      <div className="stack screen-only">
        <PageHeader kicker="Print" title={name} details={description} />
        <div className="print-tools">
          <nav aria-label="Printouts" className="segmented">
            <NavLink to={floorSheetPath(id)} replace>
              Floor sheet
            </NavLink>
            <NavLink to={songbookPath(id)} replace>
              Songbook
            </NavLink>
          </nav>
          {options}
          {!isEmpty && <PrintButton />}
        </div>
      </div>
      {isEmpty ? (
        <StateCard icon={ListMusic} title="Nothing to print yet" message="This setlist has no songs.">
          <LinkButton to={setlistPath(id)}>Add songs</LinkButton>
        </StateCard>
      ) : (
        <Sheets {...planned} />
      )}
    </div>
  );
}
