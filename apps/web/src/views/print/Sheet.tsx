import { useLayoutEffect, useRef, type ReactNode } from 'react';

/** Height over width of the room that both A4 and US Letter leave inside the margins. */
const PAGE_SHAPE = 1.3;

export interface Layout {
  /** In hundredths of the sheet's width, so that screen and paper agree. One is about 5 pt. */
  typeSize: number;
  columns?: number;
}

function fitToPage(content: HTMLElement, layouts: Layout[]) {
  for (const { typeSize, columns = 'auto' } of layouts) {
    content.style.setProperty('--type-size', `${typeSize}cqw`);
    content.style.setProperty('--columns', String(columns));
    if (content.offsetHeight <= content.offsetWidth * PAGE_SHAPE) return;
  }
}

interface SheetProps {
  title: string;
  subtitle: string;
  /** Opposite the title. */
  corner: ReactNode;
  /** The first that keeps the sheet on one page is used, or else the last. */
  layouts: Layout[];
  children: ReactNode;
}

/** Starts a new page of a printout. */
export function Sheet({ title, subtitle, corner, layouts, children }: SheetProps) {
  const content = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => fitToPage(content.current as HTMLElement, layouts));
  return (
    <article className="sheet">
      <div ref={content}>
        <header className="sheet-header">
          <div>
            <h2>{title}</h2>
            <p>{subtitle}</p>
          </div>
          <div>{corner}</div>
        </header>
        {children}
      </div>
    </article>
  );
}
