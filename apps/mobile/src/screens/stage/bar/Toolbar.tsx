import { GAPS } from '@downstage/core/design';
import { pageNotes, shownPage } from '@downstage/core/stage';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListMusic from 'lucide-react-native/icons/list-music';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/ui';
import { useStage, useStageState } from '../StageContext';
import { useStageLayout } from '../useStageLayout';
import { SetClock } from './SetClock';

export interface ToolbarActions {
  onNotes: () => void;
  onOrder: () => void;
  onLeave: () => void;
}

function NotesButton({ onPress }: { onPress: () => void }) {
  const hasNotes = useStageState((state) => pageNotes(shownPage(state)).length > 0);
  return hasNotes && <IconButton icon={NotebookText} label="Notes" tone="amber" onPress={onPress} />;
}

/** Exit hides with the bar, so that no single stray touch ends a gig. */
export function Toolbar({ onNotes, onOrder, onLeave }: ToolbarActions) {
  const stage = useStage();
  const showsBar = useStageState((state) => state.showsBar);
  const { isSideways } = useStageLayout();
  const isRail = isSideways && !showsBar;
  return (
    <View style={isRail ? styles.rail : styles.row}>
      {showsBar && <Button kind="plain" icon={X} label="Exit" onPress={onLeave} />}
      <View style={styles.clock}>
        <SetClock />
      </View>
      <NotesButton onPress={onNotes} />
      <IconButton icon={ListMusic} label="Running order" tone="second" onPress={onOrder} />
      <IconButton
        icon={!showsBar ? SlidersHorizontal : isSideways ? ChevronRight : ChevronDown}
        label={showsBar ? 'Hide controls' : 'Show controls'}
        tone="second"
        onPress={stage.toggleBar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAPS.tight },
  rail: { flex: 1, alignItems: 'flex-end', padding: GAPS.tight },
  clock: { flex: 1, alignItems: 'flex-start' },
});
