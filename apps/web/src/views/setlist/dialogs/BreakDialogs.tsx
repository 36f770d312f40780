import { useBreakForm, useNewBreakForm } from '@downstage/client/setlists';
import type { BreakItem } from '@downstage/core/records';
import { HINTS } from '@downstage/core/wording';
import { ChevronDown, ChevronUp } from 'lucide-react';
import { Field, FormDialog, IconButton } from '../../../components/ui';
import { NumberField } from './NumberField';
import type { SetlistDialogProps } from './types';

function BreakFields({ form }: { form: ReturnType<typeof useBreakForm> }) {
  return (
    <>
      <Field label="Label" placeholder={HINTS.breakLabel} {...form.field('breakLabel')} />
      <div className="field-pair">
        <NumberField label="Break length" {...form.field('breakSec')} />
        <NumberField label="Next set’s length" {...form.field('setTargetSec')} />
      </div>
    </>
  );
}

export function NewBreakDialog({
  planned,
  afterItemId,
  onClose,
}: SetlistDialogProps & { afterItemId?: string }) {
  const { form, place, earlier, later } = useNewBreakForm(planned, afterItemId, onClose);
  return (
    <FormDialog title="Insert break" action="Insert" form={form}>
      <BreakFields form={form} />
      <div className="break-place">
        <strong role="status">{place}</strong>
        <IconButton
          icon={ChevronUp}
          label="One song earlier"
          data-repeats
          aria-disabled={!earlier}
          onClick={earlier}
        />
        <IconButton
          icon={ChevronDown}
          label="One song later"
          data-repeats
          aria-disabled={!later}
          onClick={later}
        />
      </div>
    </FormDialog>
  );
}

export function BreakDialog({ planned, item, onClose }: SetlistDialogProps & { item: BreakItem }) {
  const form = useBreakForm(planned.setlist.id, item, onClose);
  return (
    <FormDialog title="Break" form={form}>
      <BreakFields form={form} />
    </FormDialog>
  );
}
