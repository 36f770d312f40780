import { useConfirmLabel, useImport, useImporter } from '@downstage/client/importing';
import { columnsLabel, fillInOffer, jobSummary, selectionLabel } from '@downstage/core/importing';
import { FileX } from 'lucide-react';
import { Navigate } from 'react-router';
import { Banner, Button, Loading, PageHeader, StateCard, Switch } from '../../components/ui';
import { ColumnsCard } from './ColumnsCard';
import { PreviewList } from './PreviewList';

export function ImportPreview() {
  const importer = useImporter();
  const { job, files, sources, plan, fillsIn, activity, progress, failure } = useImport((state) => state);
  const confirmLabel = useConfirmLabel();
  const name = selectionLabel(files);
  if (job?.state === 'done') return <Navigate to="/songs" />;

  return (
    <div className="page form-width">
      <PageHeader kicker="Import preview" title={name} details={job && plan && jobSummary(job)}>
        <Button autoFocus kind="plain" disabled={activity === 'saving'} onClick={importer.close}>
          Cancel
        </Button>
        {plan && (
          <Button kind="solid" busy={activity !== null} disabled={!confirmLabel} onClick={importer.confirm}>
            {confirmLabel ?? 'Nothing to import'}
          </Button>
        )}
      </PageHeader>
      {(activity === 'reading' || activity === 'saving') && (
        <progress aria-label="Progress" value={progress} />
      )}
      {activity === 'reading' && <Loading label={`Reading ${name}`} />}
      {!plan && failure && (
        <StateCard isError icon={FileX} title="This cannot be imported" message={failure}>
          <Button onClick={importer.close}>Choose other files</Button>
        </StateCard>
      )}
      {plan && (
        <PreviewList plan={plan}>
          <Banner text={failure} />
          {sources.map(
            (source, index) =>
              source.kind === 'sheet' && (
                <ColumnsCard
                  key={index}
                  source={source}
                  label={columnsLabel(source.name, sources.length)}
                  disabled={activity === 'saving'}
                  onChange={(mapping) => importer.remap(index, mapping)}
                />
              ),
          )}
          {plan.fillIns.length > 0 && (
            <div className="card padded group">
              <Switch label="Fill in missing details" checked={fillsIn} onChange={importer.setFillsIn} />
              <p className="small">{fillInOffer(plan)}</p>
            </div>
          )}
        </PreviewList>
      )}
    </div>
  );
}
