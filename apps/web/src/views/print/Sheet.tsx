import { useLayoutEffect, useRef, type ReactNode } from 'react';

/** Height over width of the room that both A4 and US Letter leave inside the margins. */
const PAGE_SHAPE = 1.3;

export interface Layout {
  /** In hundredths of the sheet's width, so that screen and paper agree. One is about 5 pt. */
  typeSize: number;
  columns?: number;
}

/** Pages that a layout may be expected to take and still be worth trying: smaller type also wraps less. */
const WORTH_TRYING = 1.1;

function fitToPage(content: HTMLElement, layouts: Layout[]) {
  let pagesPerSize = 0;
  for (const layout of layouts) {
    const { typeSize, columns } = layout;
    const size = typeSize / (columns ?? 1);
    if (pagesPerSize * size > WORTH_TRYING && layout !== layouts.at(-1)) continue;
    content.style.setProperty('--type-size', `${typeSize}cqw`);
    content.style.setProperty('--columns', String(columns ?? 'auto'));
    const pages = content.offsetHeight / (content.offsetWidth * PAGE_SHAPE);
    if (pages <= 1) return;
    pagesPerSize = pages / size;
  }
}

interface SheetProps {
  title: string;
  subtitle: string;
  /** Opposite the title. */
  corner: ReactNode;
  /** The first that keeps the sheet on one page is used, or else the last. */
  layouts: Layout[];
  /** What the children are drawn from. Fitting is slow, so it is repeated only when this changes. */
  source: object;
  children: ReactNode;
}

/** Starts a new page of a printout. */
export function Sheet({ title, subtitle, corner, layouts, source, children }: SheetProps) {
  const content = useRef<HTMLDivElement>(null);
  useLayoutEffect(
    () => fitToPage(content.current as HTMLElement, layouts),
    [title, subtitle, layouts, source],
  );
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
