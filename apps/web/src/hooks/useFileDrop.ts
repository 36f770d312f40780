import type { PickedFile } from '@downstage/client';
import { useState, type DragEvent } from 'react';
import { droppedFiles } from '../services/pickedFiles';

/** Props for an element that takes dropped files. It has `data-file-over` while one is held above it. */
export function useFileDrop(onFiles: (files: PickedFile[]) => unknown) {
  const [isOver, setOver] = useState(false);
  return {
    'data-file-over': isOver || undefined,
    onDragLeave: () => setOver(false),
    onDragOver(event: DragEvent) {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      setOver(true);
    },
    async onDrop(event: DragEvent) {
      event.preventDefault();
      setOver(false);
      onFiles(await droppedFiles(event.dataTransfer));
    },
  };
}
