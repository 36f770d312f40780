import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import { useId, type ComponentProps, type ReactNode } from 'react';

/** A title over a quieter line. */
export function Words({ title, hint, oneLine }: { title: ReactNode; hint?: ReactNode; oneLine?: boolean }) {
  return (
    <span className={clsx('words', oneLine && 'one-line')}>
      <span className="strong">{title}</span> {hint && <span className="small">{hint}</span>}
    </span>
  );
}

interface RowProps extends Pick<ComponentProps<'div'>, 'role' | 'children'> {
  icon: LucideIcon;
  tone?: 'green' | 'amber' | 'red';
  title: string;
  hint?: ReactNode;
}

export function Row({ icon: Icon, tone, title, hint, role, children }: RowProps) {
  return (
    <div role={role} className="row">
      <span className={clsx('tile', tone)}>
        <Icon />
      </span>
      <Words title={title} hint={hint} />
      {children && <div className="cluster">{children}</div>}
    </div>
  );
}

/** Rows on a card, under a small heading. */
export function Group({ label, children }: { label: string; children: ReactNode }) {
  const id = useId();
  return (
    <section className="group" aria-labelledby={id}>
      <h2 id={id} className="kicker">
        {label}
      </h2>
      <div className="card">{children}</div>
    </section>
  );
}
