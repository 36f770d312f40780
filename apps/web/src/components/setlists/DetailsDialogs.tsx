import { useDetailsForm, useNewSetlistForm } from '@downstage/client/setlists';
import type { Setlist } from '@downstage/core/records';
import { HINTS } from '@downstage/core/wording';
import { Field, FormDialog, TextArea } from '../ui';

function DetailsFields({ form }: { form: ReturnType<typeof useDetailsForm> }) {
  return (
    <>
      <Field label="Name" {...form.field('name')} />
      <div className="field-pair">
        <Field label="Date" type="date" max="9999-12-31" {...form.field('gigDate')} />
        <Field label="Venue" {...form.field('venue')} />
      </div>
      <TextArea label="Notes" placeholder={HINTS.setlistNotes} {...form.field('notes')} />
    </>
  );
}

interface NewSetlistDialogProps {
  /** The songs that it starts with. */
  songIds: readonly string[];
  onCreated: (setlistId: string) => void;
  onClose: () => void;
}

export function NewSetlistDialog({ songIds, onCreated, onClose }: NewSetlistDialogProps) {
  const form = useNewSetlistForm(songIds, onCreated, onClose);
  return (
    <FormDialog title="New setlist" action="Create" form={form}>
      <DetailsFields form={form} />
    </FormDialog>
  );
}

export function DetailsDialog({ setlist, onClose }: { setlist: Setlist; onClose: () => void }) {
  const form = useDetailsForm(setlist, onClose);
  return (
    <FormDialog title="Details" form={form}>
      <DetailsFields form={form} />
    </FormDialog>
  );
}
