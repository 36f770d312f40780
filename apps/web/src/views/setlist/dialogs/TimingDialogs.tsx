import { useLengthsForm, useTimingForm } from '@downstage/client/setlists';
import { HINTS } from '@downstage/core/wording';
import { Field, FormDialog } from '../../../components/ui';
import { NumberField } from './NumberField';
import type { SetlistDialogProps } from './types';

export function TimingDialog({ planned, onClose }: SetlistDialogProps) {
  const { form, breaks } = useTimingForm(planned, onClose);
  const usualTarget = form.field('setTargetSec');
  return (
    <FormDialog title="Timing" form={form}>
      <p className="quiet">{HINTS.timing}</p>
      <div className="field-pair">
        <Field label="Start time" hint="Such as 20:30" {...form.field('startTime')} />
        <NumberField label="Gap" unit="seconds" hint="Between songs" {...form.field('gapSec')} />
      </div>
      <NumberField
        label="Set length"
        hint="The target for every set without its own, gaps included"
        {...usualTarget}
      />
      {breaks.map(({ id, length, target }) => (
        <div key={id} className="field-pair">
          <NumberField label={length.label} {...form.field(length.name)} />
          <NumberField label={target.label} placeholder={usualTarget.value} {...form.field(target.name)} />
        </div>
      ))}
    </FormDialog>
  );
}

export function LengthsDialog({ planned, onClose }: SetlistDialogProps) {
  const { form, songs } = useLengthsForm(planned, onClose);
  return (
    <FormDialog title="Missing lengths" form={form}>
      <p className="quiet">{HINTS.missingLengths}</p>
      {songs.map(({ id, title }) => (
        <Field key={id} label={title} placeholder="mm:ss" {...form.field(id)} />
      ))}
    </FormDialog>
  );
}
