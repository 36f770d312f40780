import { useChangesFromOriginal, useReadiness, type PlannedSetlist } from '@downstage/client/setlists';
import { GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { shownNotes } from '@downstage/core/records';
import { gigLabel, type SetlistOutline } from '@downstage/core/setlists';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Glyph,
  Group,
  Hero,
  IconButton,
  Label,
  Touchable,
  type Icon,
} from '../../../components/ui';
import type { Tone } from '../../../theme';
import { DateTile } from '../DateTile';

type OverviewSheet = 'details' | 'timing' | 'lengths' | 'changes';

interface Fact {
  opens: OverviewSheet;
  icon: Icon;
  text: string | null;
  tone?: Tone;
}

interface OverviewProps {
  planned: PlannedSetlist;
  outline: SetlistOutline;
  onOpen: (sheet: OverviewSheet) => void;
  onPerform: () => void;
}

/** The top of the editor. Each extra appears only once the setlist has a use for it. */
export function Overview({ planned, outline, onOpen, onPerform }: OverviewProps) {
  const { setlist, plan } = planned;
  const readiness = useReadiness(planned);
  const changes = useChangesFromOriginal(planned);
  const gig = gigLabel(setlist);
  const hasSongs = plan.songs.length > 0;
  const isReady = readiness.missing.length === 0;

  const allFacts: Fact[] = [
    { opens: 'lengths', icon: TimerOff, text: outline.untimed, tone: 'amber' },
    { opens: 'timing', icon: Clock, text: outline.show },
    {
      opens: 'changes',
      icon: GitCompare,
      text: changes && `${changes.summary} from “${changes.original.name}”`,
    },
    { opens: 'details', icon: StickyNote, text: shownNotes(setlist).trim() },
  ];
  const facts = allFacts.filter(({ text }) => text);

  return (
    <View style={styles.overview}>
      <Hero tile={<DateTile day={setlist.gigDate} hero />} title={setlist.name}>
        {gig !== '' && (
          <Label variant="small" tone="second">
            {gig}
          </Label>
        )}
        <Label variant="strong" figures testID="setlist-totals">
          {outline.totals}
        </Label>
        {hasSongs && isReady && (
          <View style={styles.ready}>
            <Glyph icon={CircleCheck} size={14} tone="green" />
            <Label variant="small" tone="third">
              {readiness.label}
            </Label>
          </View>
        )}
      </Hero>
      <View style={styles.buttons}>
        <Button
          kind="solid"
          label="Perform"
          icon={Play}
          disabled={!hasSongs}
          style={styles.perform}
          onPress={onPerform}
        />
        <Button label="Timing" icon={Clock} onPress={() => onOpen('timing')} />
        <IconButton icon={Pencil} label="Edit details" kind="filled" onPress={() => onOpen('details')} />
      </View>
      {setlist.deleted && (
        <Banner tone="amber" text="This setlist has been deleted. Any change brings it back." />
      )}
      {!!setlist.syncMessage && <Banner text={`Not synced. ${setlist.syncMessage}`} />}
      {!isReady && (
        <Banner
          tone="amber"
          icon={CloudOff}
          text={`Not ready offline. ${readiness.label}: ${readiness.missing.join(', ')}`}
        />
      )}
      {facts.length > 0 && (
        <Group>
          {facts.map(({ opens, icon, text, tone }) => (
            <Touchable key={opens} style={styles.fact} onPress={() => onOpen(opens)}>
              <Glyph icon={icon} size={18} tone={tone ?? 'second'} />
              <Label variant="hint" tone={tone} numberOfLines={3} figures style={styles.fill}>
                {text}
              </Label>
              <Glyph icon={ChevronRight} size={18} tone="third" />
            </Touchable>
          ))}
        </Group>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: GAPS.large, paddingHorizontal: GAPS.page, paddingBottom: GAPS.small },
  ready: { flexDirection: 'row', alignItems: 'center', gap: GAPS.tight },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAPS.small },
  perform: { flexGrow: 1, paddingHorizontal: GAPS.small },
  fill: { flex: 1 },
  fact: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.medium,
    paddingHorizontal: GAPS.medium,
    paddingVertical: GAPS.small,
  },
});
