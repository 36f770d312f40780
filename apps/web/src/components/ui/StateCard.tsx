import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface StateCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isError?: boolean;
  /** The next step. */
  children?: ReactNode;
}

export function StateCard({ icon: Icon, title, message, isError, children }: StateCardProps) {
  return (
    <div role={isError ? 'alert' : undefined} className="card state-card">
      <span className={clsx('tile disc', isError ? 'red' : 'green')}>
        <Icon />
      </span>
      <h2>{title}</h2>
      <p>{message}</p>
      {children && <div className="cluster">{children}</div>}
    </div>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <p role="status" className="loading">
      <LoaderCircle className="spinning" />
      {label}
    </p>
  );
}
