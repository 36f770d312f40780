import { useCallback, useState } from 'react';

export interface SheetControl {
  visible: boolean;
  onClose: () => void;
}

/** What a sheet is about, kept while it slides away. `opening` is a key that starts it afresh each time. */
export function useSheet<Subject>() {
  const [state, setState] = useState<{ subject?: Subject; opening: number; visible: boolean }>({
    opening: 0,
    visible: false,
  });
  const open = useCallback(
    (subject: Subject) => setState(({ opening }) => ({ subject, opening: opening + 1, visible: true })),
    [],
  );
  const control: SheetControl = {
    visible: state.visible,
    onClose: () => setState((last) => ({ ...last, visible: false })),
  };
  return { subject: state.subject, opening: state.opening, open, control };
}
