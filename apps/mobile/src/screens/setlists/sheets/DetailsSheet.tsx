import { useDetailsForm, useNewSetlistForm } from '@downstage/client/setlists';
import type { Setlist } from '@downstage/core/records';
import { HINTS } from '@downstage/core/wording';
import { Field } from '../../../components/ui';
import type { SheetControl } from '../useSheet';
import { DateField } from './DateField';
import { FormSheet } from './FormSheet';

function DetailsFields({ form }: { form: ReturnType<typeof useDetailsForm> }) {
  return (
    <>
      <Field label="Name" autoCapitalize="words" {...form.field('name')} />
      <DateField {...form.field('gigDate')} />
      <Field label="Venue" autoCapitalize="words" {...form.field('venue')} />
      <Field label="Notes" placeholder={HINTS.setlistNotes} multiline {...form.field('notes')} />
    </>
  );
}

interface NewSetlistSheetProps extends SheetControl {
  /** The songs that it starts with. */
  songIds: readonly string[];
  onCreated: (setlistId: string) => void;
}

export function NewSetlistSheet({ songIds, onCreated, visible, onClose }: NewSetlistSheetProps) {
  const form = useNewSetlistForm(songIds, onCreated, onClose);
  return (
    <FormSheet form={form} visible={visible} title="New setlist" action="Create">
      <DetailsFields form={form} />
    </FormSheet>
  );
}

export function DetailsSheet({ setlist, visible, onClose }: SheetControl & { setlist: Setlist }) {
  const form = useDetailsForm(setlist, onClose);
  return (
    <FormSheet form={form} visible={visible} title="Details">
      <DetailsFields form={form} />
    </FormSheet>
  );
}
