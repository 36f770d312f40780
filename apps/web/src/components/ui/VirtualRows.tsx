import type { Virtualizer } from '@tanstack/react-virtual';
import type { ComponentProps, ReactNode } from 'react';

interface VirtualRowsProps extends Omit<ComponentProps<'div'>, 'children'> {
  virtualizer: Virtualizer<Window, Element> | Virtualizer<HTMLDivElement, Element>;
  children: (index: number) => ReactNode;
}

/** Draws only the rows that are near the screen, each where it would be among all of them. */
export function VirtualRows({ virtualizer, children, ...list }: VirtualRowsProps) {
  return (
    <div className="virtual-rows" style={{ height: virtualizer.getTotalSize() }} {...list}>
      {virtualizer.getVirtualItems().map(({ key, index, start }) => (
        <div
          key={key}
          ref={virtualizer.measureElement}
          data-index={index}
          style={{ top: start - virtualizer.options.scrollMargin }}
        >
          {children(index)}
        </div>
      ))}
    </div>
  );
}
