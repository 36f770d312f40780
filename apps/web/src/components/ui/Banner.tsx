import { clsx } from 'clsx';
import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface BannerProps {
  /** Without a text there is no banner. */
  text: string | null | undefined;
  tone?: 'red' | 'amber' | 'green';
  icon?: LucideIcon;
  children?: ReactNode;
}

export function Banner({ text, tone = 'red', icon: Icon = CircleAlert, children }: BannerProps) {
  if (!text) return null;
  return (
    <div role={tone === 'red' ? 'alert' : 'status'} className={clsx('banner', tone)}>
      <Icon />
      <p>{text}</p>
      {children}
    </div>
  );
}
