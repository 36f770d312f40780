import type { SheetForm } from '@downstage/client/setlists';
import type { ReactNode } from 'react';
import { Banner, Button, Sheet } from '../../../components/ui';

interface FormSheetProps {
  form: Omit<SheetForm, 'field'>;
  visible: boolean;
  title: string;
  action?: string;
  onClose?: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

export function FormSheet({ form, action = 'Save', ...sheet }: FormSheetProps) {
  return (
    <Sheet
      onClose={form.cancel}
      {...sheet}
      footer={
        <>
          {form.failure && <Banner text={form.failure} />}
          <Button kind="solid" label={action} busy={form.busy} onPress={form.submit} />
        </>
      }
    />
  );
}
