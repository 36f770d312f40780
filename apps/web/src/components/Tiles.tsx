import { dayParts } from '@downstage/core/time';
import { clsx } from 'clsx';
import { ListMusic, Music } from 'lucide-react';

export function KeyTile({ name, className }: { name: string | null; className?: string }) {
  return <span className={clsx('tile', name && 'green', className)}>{name ?? <Music />}</span>;
}

/** The date is always written out nearby too, so screen readers skip this. */
export function DateTile({
  day,
  isPast,
  className,
}: {
  day: string | null;
  isPast?: boolean;
  className?: string;
}) {
  const parts = day ? dayParts(day) : null;
  return (
    <span aria-hidden className={clsx('tile date', !isPast && 'green', className)}>
      {parts && <small>{parts.month}</small>}
      {parts?.dayOfMonth ?? <ListMusic />}
    </span>
  );
}
