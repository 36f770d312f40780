import { useSetting } from '@downstage/client/settings';
import { GAPS } from '@downstage/core/design';
import { PEDAL_ACTION_LABELS, PEDAL_KEY_NAMES, type PedalKey } from '@downstage/core/pedal';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';
import { Card, Glyph, Label, Tile } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface HeardKeyProps {
  heard: PedalKey | null;
  /** These two are shown until a key arrives. */
  prompt: string;
  hint: string;
}

export function HeardKey({ heard, prompt, hint }: HeardKeyProps) {
  const pedalMap = useSetting('pedalMap');
  const action = heard && pedalMap[heard];
  const arrived = heard && `${PEDAL_KEY_NAMES[heard]} arrived`;
  const effect = action ? `On stage: ${PEDAL_ACTION_LABELS[action].name}` : 'It does nothing on stage.';
  useAnnouncement(arrived);
  return (
    <Card role="status" style={styles.card}>
      <Tile green={heard !== null}>
        <Glyph icon={heard ? Check : Footprints} size={24} tone={heard ? 'green' : 'second'} />
      </Tile>
      <View style={styles.words}>
        <Label variant="lead">{arrived ?? prompt}</Label>
        <Label variant="hint" tone="second">
          {heard ? effect : hint}
        </Label>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 96, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: GAPS.hair },
});
