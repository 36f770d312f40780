import { useRef, useState } from 'react';
import { useClient } from '../context';

/** Runs one save at a time, so that a double tap adds nothing twice. A failure is shown as a notice. */
export function useSave() {
  const { notices } = useClient();
  const isTaken = useRef(false);
  const [saving, setSaving] = useState(false);

  /** After a success it stays taken, because its sheet or page is still on screen while it leaves. */
  async function save(work: () => Promise<unknown>): Promise<void> {
    if (isTaken.current) return;
    isTaken.current = true;
    setSaving(true);
    isTaken.current = await notices.attempt(work());
    setSaving(false);
  }

  return { saving, save };
}
