import { GAPS } from '@downstage/core/design';
import { setName, totalsLabel } from '@downstage/core/setlists';
import { pageTitle, type BreakPage, type StagePage } from '@downstage/core/stage';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Label } from '../../../components/ui';
import { useStageLayout } from '../useStageLayout';
import { UpNext } from './UpNext';

export const BreakCard = memo(function BreakCard({ page, next }: { page: BreakPage; next?: StagePage }) {
  const { item, nextSet } = page;
  const { wordsSize } = useStageLayout();
  return (
    <ScrollView contentContainerStyle={styles.card}>
      <View style={styles.words}>
        {(!!item.breakLabel || !nextSet) && (
          <Label variant="page" tone="green" style={styles.centred}>
            {pageTitle(page)}
          </Label>
        )}
        {nextSet && (
          <Label
            variant="page"
            role="heading"
            allowFontScaling={false}
            style={[styles.centred, { fontSize: wordsSize * 3 }]}
          >
            {setName(nextSet.number)}
          </Label>
        )}
        <Label variant="lead" tone="second" figures style={styles.centred}>
          {nextSet ? totalsLabel(nextSet.totals) : 'No more songs'}
        </Label>
      </View>
      {next && <UpNext heading="Opens with" page={next} />}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAPS.section,
    padding: GAPS.large,
  },
  words: { alignSelf: 'stretch' },
  centred: { textAlign: 'center' },
});
