import { useClient } from '@downstage/client';
import { removeRow, useRunningOrder, type PlannedSetlist } from '@downstage/client/setlists';
import { GAPS } from '@downstage/core/design';
import { breakPlaces } from '@downstage/core/setlists';
import { EMPTY_STATES } from '@downstage/core/wording';
import Coffee from 'lucide-react-native/icons/coffee';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, MenuSheet, Page, PushedHeader, StateCard } from '../../../components/ui';
import { useStackNavigation } from '../../../navigation/routes';
import { ActionBar } from '../ActionBar';
import { useSetlistMenu } from '../useSetlistMenu';
import { useSheet } from '../useSheet';
import { EditorSheet, type EditorSubject } from './EditorSheet';
import type { RowActions } from './OrderRow';
import { Overview } from './Overview';
import { RunningOrder } from './RunningOrder';
import { SetHeading } from './SetHeading';

/** One object for as long as the editor is open, so that rows need not redraw when the plan changes. */
function useRowActions(
  { setlist, plan }: PlannedSetlist,
  move: RowActions['move'],
  open: (subject: EditorSubject) => void,
) {
  const client = useClient();
  const latestPlan = useRef(plan);
  useEffect(() => {
    latestPlan.current = plan;
  }, [plan]);

  return useMemo<RowActions>(
    () => ({
      move,
      remove: (row) => client.notices.attempt(removeRow(client, setlist.id, row)),
      open(itemId) {
        const entry = latestPlan.current.entries.find(({ item }) => item.id === itemId);
        if (entry) open(entry);
      },
      fit(setNumber) {
        const set = latestPlan.current.sets[setNumber - 1];
        if (set) open({ type: 'fit', set });
      },
    }),
    [client, setlist.id, move, open],
  );
}

export function Editor({ planned }: { planned: PlannedSetlist }) {
  const navigation = useStackNavigation();
  const { setlist, plan } = planned;
  const setlistId = setlist.id;
  const { outline, move } = useRunningOrder(setlist);
  const sheet = useSheet<EditorSubject>();
  const actions = useRowActions(planned, move, sheet.open);
  const [isHeroGone, setHeroGone] = useState(false);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { actionsFor } = useSetlistMenu({
    onCopied: (copyId) => navigation.replace('SetlistEditor', { setlistId: copyId }),
    onDeleted: navigation.goBack,
  });
  const isEmpty = outline.rows.length === 0;

  const header = (
    <>
      <Overview
        planned={planned}
        outline={outline}
        onOpen={(type) => sheet.open({ type })}
        onPerform={() => navigation.navigate('Performance', { setlistId })}
      />
      {outline.firstSet && <SetHeading set={outline.firstSet} onFit={actions.fit} />}
      {isEmpty && (
        <View style={styles.empty}>
          <StateCard icon={ListMusic} {...EMPTY_STATES.runningOrder} />
        </View>
      )}
    </>
  );

  return (
    <Page>
      <PushedHeader title={isHeroGone ? outline.totals : ''}>
        <IconButton icon={Ellipsis} label="More" onPress={() => setMenuOpen(true)} />
      </PushedHeader>
      <RunningOrder rows={outline.rows} actions={actions} header={header} onHeroGone={setHeroGone} />
      <ActionBar>
        <Button
          label="Add songs"
          icon={Plus}
          kind={isEmpty ? 'solid' : 'outlined'}
          style={styles.half}
          onPress={() => navigation.navigate('SongPicker', { setlistId })}
        />
        <Button
          label="Insert break"
          icon={Coffee}
          disabled={breakPlaces(plan).length === 0}
          style={styles.half}
          onPress={() => sheet.open({ type: 'newBreak' })}
        />
      </ActionBar>
      <MenuSheet
        title={setlist.name}
        actions={actionsFor(setlist)}
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
      />
      {sheet.subject && (
        <EditorSheet
          key={sheet.opening}
          {...sheet.control}
          planned={planned}
          subject={sheet.subject}
          onOpen={sheet.open}
          onMove={move}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  empty: { padding: GAPS.page },
  half: { flex: 1, paddingHorizontal: GAPS.small },
});
