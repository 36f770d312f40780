import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';

interface Look {
  kind?: 'solid' | 'outlined' | 'plain';
  icon?: LucideIcon;
}

interface ButtonProps extends Look, ComponentProps<'button'> {
  destructive?: boolean;
  /** Shows a spinner. The button keeps the focus, which a disabled one would lose. */
  busy?: boolean;
}

export function Button({
  kind = 'outlined',
  icon: Icon,
  destructive,
  busy,
  className,
  children,
  ...button
}: ButtonProps) {
  return (
    <button
      type="button"
      aria-busy={busy}
      className={clsx('button', kind, { destructive }, className)}
      {...button}
    >
      {busy ? <LoaderCircle className="spinning" /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function LinkButton({ kind = 'outlined', icon: Icon, children, ...link }: Look & LinkProps) {
  return (
    <Link className={clsx('button', kind)} {...link}>
      {Icon && <Icon />}
      {children}
    </Link>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, className, ...button }: IconButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx('icon-button', className)}
      {...button}
    >
      <Icon />
    </button>
  );
}
