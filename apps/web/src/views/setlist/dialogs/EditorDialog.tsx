import type { PlanEntry, PlannedSet } from '@downstage/core/setlists';
import { DetailsDialog } from '../../../components/setlists/DetailsDialogs';
import { ShareDialog } from '../../../components/setlists/ShareDialog';
import { BreakDialog, NewBreakDialog } from './BreakDialogs';
import { ChangesDialog } from './ChangesDialog';
import { FitDialog } from './FitDialog';
import { SongItemDialog } from './SongItemDialog';
import { LengthsDialog, TimingDialog } from './TimingDialogs';
import type { MoveRow, SetlistDialogProps } from './types';

export type Subject =
  | { type: 'details' | 'share' | 'timing' | 'lengths' | 'changes' }
  | { type: 'newBreak'; afterItemId?: string }
  | { type: 'fit'; set: PlannedSet }
  | PlanEntry;

export function EditorDialog({
  subject,
  onMove,
  ...dialog
}: SetlistDialogProps & { subject: Subject; onMove: MoveRow }) {
  const { setlist } = dialog.planned;
  switch (subject.type) {
    case 'details':
      return <DetailsDialog setlist={setlist} onClose={dialog.onClose} />;
    case 'share':
      return <ShareDialog setlist={setlist} onClose={dialog.onClose} />;
    case 'timing':
      return <TimingDialog {...dialog} />;
    case 'lengths':
      return <LengthsDialog {...dialog} />;
    case 'changes':
      return <ChangesDialog {...dialog} />;
    case 'fit':
      return <FitDialog {...dialog} set={subject.set} />;
    case 'newBreak':
      return <NewBreakDialog {...dialog} afterItemId={subject.afterItemId} />;
    case 'break':
      return <BreakDialog {...dialog} item={subject.item} />;
    case 'song':
      return <SongItemDialog {...dialog} opened={subject} onMove={onMove} />;
  }
}
