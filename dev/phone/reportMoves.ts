/**
 * A phone calls `onLayout` when a view moves. react-native-web builds it on ResizeObserver, which reports
 * only a new size, so a list would drag rows to where they stood before one was inserted above them.
 */
export function reportMovesAsLayout() {
  window.ResizeObserver = class extends ResizeObserver {
    private readonly tops = new Map<HTMLElement, number | null>();

    constructor(callback: ResizeObserverCallback) {
      super((entries, observer) => {
        for (const { target } of entries)
          this.tops.set(target as HTMLElement, (target as HTMLElement).offsetTop);
        callback(entries, observer);
        requestAnimationFrame(() => this.reportMoved());
      });
    }

    override observe(target: HTMLElement, options?: ResizeObserverOptions) {
      this.tops.set(target, null);
      super.observe(target, options);
    }

    override unobserve(target: HTMLElement) {
      this.tops.delete(target);
      super.unobserve(target);
    }

    /** Observing an element afresh always reports it once. */
    private reportMoved() {
      for (const [target, top] of this.tops) {
        if (top === null || top === target.offsetTop) continue;
        super.unobserve(target);
        super.observe(target);
      }
    }
  };
}
