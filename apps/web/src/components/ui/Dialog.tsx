import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef, type ComponentProps, type SyntheticEvent } from 'react';
import { create } from 'zustand';
import { IconButton } from './Button';

const useOpenDialogs = create<{ stack: HTMLDialogElement[] }>(() => ({ stack: [] }));

/** Nothing outside this one can be seen clearly, clicked or announced. */
export const useTopDialog = () => useOpenDialogs(({ stack }) => stack.at(-1));

interface DialogProps extends Pick<ComponentProps<'dialog'>, 'role' | 'aria-describedby' | 'children'> {
  title: string;
  /** Asked to unmount the dialog, and free to refuse. Without it, the dialog cannot be dismissed. */
  onClose?: () => void;
}

/** Open for as long as it is mounted. The browser keeps the focus inside, and hands it back afterwards. */
export function Dialog({ title, onClose, children, ...described }: DialogProps) {
  const ref = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = ref.current as HTMLDialogElement;
    dialog.showModal();
    useOpenDialogs.setState(({ stack }) => ({ stack: [...stack, dialog] }));
    return () => {
      dialog.close();
      useOpenDialogs.setState(({ stack }) => ({ stack: stack.filter((open) => open !== dialog) }));
    };
  }, []);

  function askToClose(event: SyntheticEvent) {
    if (ref.current?.querySelector(':popover-open')) return;
    event.preventDefault();
    onClose?.();
  }

  return (
    <dialog
      ref={ref}
      className="dialog"
      aria-labelledby={titleId}
      // The browser lets a second Escape through a refused `cancel`, so the key itself is taken.
      onKeyDown={(event) => event.key === 'Escape' && askToClose(event)}
      onCancel={askToClose}
      {...described}
    >
      <h2 id={titleId}>{title}</h2>
      {children}
      {onClose && <IconButton icon={X} label="Close" className="dialog-close" onClick={onClose} />}
    </dialog>
  );
}
