import { GAPS } from '@downstage/core/design';
import { pageCues, pageTitle, type StagePage } from '@downstage/core/stage';
import { StyleSheet, View } from 'react-native';
import { Card, Label } from '../../../components/ui';
import { PageTile } from './PageTile';

/** What follows, large enough to move a capo by before the pedal is pressed. */
export function UpNext({ heading, page }: { heading: string; page: StagePage }) {
  const cues = pageCues(page);
  return (
    <Card accessible testID="up-next" style={styles.card}>
      <PageTile page={page} size={60} />
      <View style={styles.words}>
        <Label variant="kicker" tone="second">
          {heading}
        </Label>
        <Label variant="hero" numberOfLines={2}>
          {pageTitle(page)}
        </Label>
        {cues !== '' && (
          <Label tone="second" numberOfLines={3}>
            {cues}
          </Label>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 560, flexDirection: 'row', alignItems: 'center', gap: GAPS.large },
  words: { flex: 1, gap: GAPS.hair },
});
