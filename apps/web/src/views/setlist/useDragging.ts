import {
  Accessibility,
  defaultPreset,
  StyleInjector,
  type DragEndEvent,
  type DragOverEvent,
  type DragStartEvent,
} from '@dnd-kit/dom';
import { arrayMove } from '@dnd-kit/helpers';
import { isSortable } from '@dnd-kit/react/sortable';
import type { RowOutline } from '@downstage/core/setlists';
import { useState } from 'react';

export const LIBRARY_SONG = 'library song';

const announcements = {
  dragstart: ({ operation: { source } }: DragStartEvent) => `Picked up ${source?.data.title}.`,
  dragover: ({ operation: { source, target } }: DragOverEvent) =>
    isSortable(target) && target.id !== source?.id ? `Position ${target.index + 1}.` : undefined,
  dragend: ({ operation: { source }, canceled }: DragEndEvent) =>
    `${canceled ? 'Put back' : 'Dropped'} ${source?.data.title}.`,
};

const PLUGINS = [
  ...defaultPreset.plugins,
  Accessibility.configure({ announcements }),
  // The content security policy admits the styles of a drag only with the page's nonce.
  StyleInjector.configure({ nonce: document.querySelector<HTMLElement>('meta[property=csp-nonce]')?.nonce }),
];

interface Drops {
  move: (itemId: string, toIndex: number) => void;
  add: (songId: string, atIndex?: number) => unknown;
}

/** The rows as they stand in mid-drag, and the props of the `DragDropProvider`. Nothing is saved before the drop. */
export function useDragging(saved: RowOutline[], { move, add }: Drops) {
  const [held, setHeld] = useState<{ itemId: string; toIndex: number } | null>(null);
  const from = saved.findIndex(({ itemId }) => itemId === held?.itemId);

  function onDragOver({ operation: { source, target } }: DragOverEvent) {
    if (isSortable(source) && isSortable(target) && source.id !== target.id) {
      setHeld({ itemId: String(source.id), toIndex: target.index });
    }
  }

  function onDragEnd({ operation: { source, target }, canceled }: DragEndEvent) {
    setHeld(null);
    if (canceled) return;
    if (held) move(held.itemId, held.toIndex);
    else if (source?.type === LIBRARY_SONG && target)
      add(String(source.id), isSortable(target) ? target.index : undefined);
  }

  return {
    rows: held && from !== -1 ? arrayMove(saved, from, held.toIndex) : saved,
    dragging: { plugins: PLUGINS, onDragOver, onDragEnd },
  };
}
