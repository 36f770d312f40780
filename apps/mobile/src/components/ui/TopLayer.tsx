import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { QuestionDialog } from './QuestionDialog';
import { Toasts } from './Toasts';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Toasts and questions. A modal covers all beneath it, so the app and each sheet have one and the newest shows. */
export function TopLayer() {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!useLayers(({ ids }) => ids.at(-1) === id)) return null;
  return (
    <>
      <Toasts />
      <QuestionDialog />
    </>
  );
}
