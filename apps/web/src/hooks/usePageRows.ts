import { defaultRangeExtractor, useWindowVirtualizer, type Range } from '@tanstack/react-virtual';
import { useCallback, useState } from 'react';

/** A long list that scrolls with the page. Give `listRef` to its `VirtualRows`. */
export function usePageRows(count: number, rowHeight: number, alwaysDrawn?: number) {
  const [scrollMargin, setScrollMargin] = useState(0);

  const listRef = useCallback((list: HTMLDivElement) => {
    // Whatever moves the list down the page also changes the page's size.
    const observer = new ResizeObserver(() => setScrollMargin(list.getBoundingClientRect().top + scrollY));
    observer.observe(document.body);
    return () => observer.disconnect();
  }, []);

  const rangeExtractor = useCallback(
    (range: Range) => {
      const near = defaultRangeExtractor(range);
      return alwaysDrawn === undefined ? near : [...new Set([...near, alwaysDrawn])].sort((a, b) => a - b);
    },
    [alwaysDrawn],
  );

  const virtualizer = useWindowVirtualizer({
    count,
    estimateSize: () => rowHeight,
    overscan: 4,
    scrollMargin,
    rangeExtractor,
    useFlushSync: false,
  });
  return { virtualizer, listRef };
}
