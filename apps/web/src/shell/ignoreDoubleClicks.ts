/**
 * The second click of a double click would act twice, or press whatever has taken the first button's place.
 * A button that is meant to be pressed again and again has `data-repeats`.
 */
export function ignoreDoubleClicks() {
  addEventListener(
    'click',
    (event) => {
      const control = (event.target as Element).closest('button:not([data-repeats]), a');
      if (!control || event.detail < 2) return;
      event.preventDefault();
      event.stopPropagation();
    },
    { capture: true },
  );
}
