import { useReadiness, useSetlistPlan, type PlannedSetlist } from '@downstage/client/setlists';
import { GAPS } from '@downstage/core/design';
import { gigLabel, totalsLabel, untimedLabel } from '@downstage/core/setlists';
import { dotted } from '@downstage/core/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '../../../components/songs/SyncMark';
import { Label, Touchable } from '../../../components/ui';
import { DateTile } from '../DateTile';

function Words({ planned, remark }: { planned: PlannedSetlist; remark?: string | null }) {
  const { setlist, plan } = planned;
  const readiness = useReadiness(planned);
  const gig = gigLabel(setlist);
  const warning = dotted(remark, readiness.missing.length > 0 && readiness.label);
  return (
    <View style={styles.words}>
      <Label variant="strong" numberOfLines={2}>
        {setlist.name}
      </Label>
      {gig !== '' && (
        <Label variant="small" tone="second" numberOfLines={1}>
          {gig}
        </Label>
      )}
      <Label variant="small" tone="third" figures>
        {dotted(totalsLabel(plan.totals), untimedLabel(plan.totals))}
      </Label>
      {warning !== '' && (
        <Label variant="small" tone="amber">
          {warning}
        </Label>
      )}
      <SyncMark record={setlist} />
    </View>
  );
}

interface SetlistRowProps {
  setlistId: string;
  isPast: boolean;
  remark?: string | null;
  onPress: () => void;
  /** Buttons at the row's end. */
  children?: ReactNode;
}

export function SetlistRow({ setlistId, isPast, remark, onPress, children }: SetlistRowProps) {
  const planned = useSetlistPlan(setlistId);
  if (!planned) return null;
  return (
    <View style={styles.row} testID="setlist-row">
      <Touchable style={styles.main} onPress={onPress}>
        <DateTile day={planned.setlist.gigDate} isPast={isPast} />
        <Words planned={planned} remark={remark} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: GAPS.page, paddingRight: GAPS.small },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.medium,
    paddingVertical: GAPS.small,
  },
  words: { flex: 1, gap: GAPS.hair },
});
