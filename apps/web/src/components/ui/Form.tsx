import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useBackToClose } from '../../hooks/useBackToClose';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface FormProps extends Omit<ComponentProps<'form'>, 'onSubmit' | 'ref'> {
  /** Given the button that submitted. */
  onSubmit: (submitter: HTMLElement | null) => Promise<unknown>;
}

/** Core's rules judge the fields, not the browser's. The first one that they refuse gets the focus. */
export function Form({ onSubmit, className = 'stack', ...form }: FormProps) {
  const ref = useRef<HTMLFormElement>(null);
  const [tries, setTries] = useState(0);
  useEffect(() => ref.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus(), [tries]);
  return (
    <form
      noValidate
      ref={ref}
      className={className}
      onSubmit={async (event) => {
        event.preventDefault();
        await onSubmit(event.nativeEvent.submitter);
        setTries(tries + 1);
      }}
      {...form}
    />
  );
}

interface FormDialogProps {
  title: string;
  form: { busy: boolean; failure: string | null; submit: () => Promise<unknown>; cancel: () => void };
  action?: string;
  destructive?: boolean;
  children: ReactNode;
}

export function FormDialog({ title, form, action = 'Save', destructive, children }: FormDialogProps) {
  useBackToClose(form.cancel);
  return (
    <Dialog title={title} onClose={form.cancel}>
      <Form onSubmit={form.submit}>
        {children}
        <Banner text={form.failure} />
        <div className="dialog-actions">
          <Button kind="plain" onClick={form.cancel}>
            Cancel
          </Button>
          <Button type="submit" kind="solid" destructive={destructive} busy={form.busy}>
            {action}
          </Button>
        </div>
      </Form>
    </Dialog>
  );
}
