import type { PlannedSetlist } from '@downstage/client/setlists';

export interface SetlistDialogProps {
  planned: PlannedSetlist;
  onClose: () => void;
}

export type MoveRow = (itemId: string, toIndex: number) => void;
