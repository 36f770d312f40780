import { clsx } from 'clsx';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { useId, useRef, useState, type ReactNode } from 'react';
import { IconButton } from './Button';

interface PopoverProps {
  label: string;
  className: string;
  /** Draws the button that opens it. */
  opener: (props: { popoverTarget: string }) => ReactNode;
  children: (close: () => void) => ReactNode;
}

/** A panel beside its button. The browser closes it on Escape or a click elsewhere. */
export function Popover({ label, className, opener, children }: PopoverProps) {
  const id = useId();
  const panel = useRef<HTMLDivElement>(null);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {opener({ popoverTarget: id })}
      <div
        id={id}
        ref={panel}
        popover="auto"
        role="group"
        aria-label={label}
        className={clsx('popover', className)}
        onBeforeToggle={() => setOpen(true)}
        onToggle={({ newState }) => setOpen(newState === 'open')}
      >
        {isOpen && children(() => panel.current?.hidePopover())}
      </div>
    </>
  );
}

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  run: () => unknown;
}

export function Menu({ label, actions }: { label: string; actions: MenuAction[] }) {
  return (
    <Popover
      label={label}
      className="menu"
      opener={(opens) => <IconButton icon={Ellipsis} label={label} {...opens} />}
    >
      {(close) =>
        actions.map(({ label, icon: Icon, destructive, run }) => (
          <button
            key={label}
            type="button"
            className={clsx('menu-action', destructive && 'red')}
            onClick={() => {
              close();
              run();
            }}
          >
            <Icon />
            {label}
          </button>
        ))
      }
    </Popover>
  );
}
