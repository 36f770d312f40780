import type { ReactNode } from 'react';

interface PageHeaderProps {
  kicker: string;
  title: string;
  tile?: ReactNode;
  details?: ReactNode;
  /** The page's buttons. */
  children?: ReactNode;
}

export function PageHeader({ kicker, title, tile, details, children }: PageHeaderProps) {
  return (
    <header className="page-header">
      <div className="page-identity">
        {tile}
        <div>
          <p className="kicker green">{kicker}</p>
          <h1>
            <bdi>{title}</bdi>
          </h1>
          {details && <div className="page-details">{details}</div>}
        </div>
      </div>
      {children && <div className="cluster">{children}</div>}
    </header>
  );
}
