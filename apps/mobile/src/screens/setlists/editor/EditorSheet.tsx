import type { PlannedSetlist } from '@downstage/client/setlists';
import type { PlanEntry, PlannedSet } from '@downstage/core/setlists';
import { BreakSheet, NewBreakSheet } from '../sheets/BreakSheet';
import { ChangesSheet } from '../sheets/ChangesSheet';
import { DetailsSheet } from '../sheets/DetailsSheet';
import { FitSheet } from '../sheets/FitSheet';
import { LengthsSheet } from '../sheets/LengthsSheet';
import { SongItemSheet } from '../sheets/SongItemSheet';
import { TimingSheet } from '../sheets/TimingSheet';
import type { SheetControl } from '../useSheet';

export type EditorSubject =
  | { type: 'details' | 'timing' | 'lengths' | 'changes' }
  | { type: 'newBreak'; afterItemId?: string }
  | { type: 'fit'; set: PlannedSet }
  | PlanEntry;

interface EditorSheetProps extends SheetControl {
  planned: PlannedSetlist;
  subject: EditorSubject;
  onOpen: (subject: EditorSubject) => void;
  onMove: (itemId: string, toIndex: number) => void;
}

export function EditorSheet({ planned, subject, onOpen, onMove, ...control }: EditorSheetProps) {
  switch (subject.type) {
    case 'details':
      return <DetailsSheet {...control} setlist={planned.setlist} />;
    case 'timing':
      return <TimingSheet {...control} planned={planned} />;
    case 'lengths':
      return <LengthsSheet {...control} planned={planned} />;
    case 'changes':
      return <ChangesSheet {...control} planned={planned} />;
    case 'fit':
      return <FitSheet {...control} planned={planned} set={subject.set} />;
    case 'newBreak':
      return <NewBreakSheet {...control} planned={planned} afterItemId={subject.afterItemId} />;
    case 'break':
      return <BreakSheet {...control} setlistId={planned.setlist.id} item={subject.item} />;
    case 'song':
      return (
        <SongItemSheet
          {...control}
          planned={planned}
          opened={subject}
          onMove={onMove}
          onInsertBreak={() => onOpen({ type: 'newBreak', afterItemId: subject.item.id })}
        />
      );
  }
}
