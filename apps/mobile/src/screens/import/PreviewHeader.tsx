import { useImport, useImporter } from '@downstage/client/importing';
import { GAPS } from '@downstage/core/design';
import { columnsLabel, fillInOffer, jobSummary, selectionLabel } from '@downstage/core/importing';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { StyleSheet, View } from 'react-native';
import { Group, Label, Row, Toggle } from '../../components/ui';
import { ColumnsCard } from './ColumnsCard';
import { CountCards, type CountFilter } from './CountCards';

const FILL_IN = 'Fill in missing details';

export function PreviewHeader(filter: CountFilter) {
  const importer = useImporter();
  const job = useImport((state) => state.job);
  const plan = useImport((state) => state.plan);
  const sources = useImport((state) => state.sources);
  const fillsIn = useImport((state) => state.fillsIn);
  if (!job || !plan) return null;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Label variant="hero" numberOfLines={2}>
          {selectionLabel(sources)}
        </Label>
        <Label variant="hint" tone="second">
          {jobSummary(job)}
        </Label>
      </View>
      <CountCards plan={plan} {...filter} />
      {sources.map(
        (source, index) =>
          source.kind === 'sheet' && (
            <ColumnsCard
              key={index}
              source={source}
              label={columnsLabel(source.name, sources.length)}
              onChange={(mapping) => importer.remap(index, mapping)}
            />
          ),
      )}
      {plan.fillIns.length > 0 && (
        <Group>
          <Row icon={ListPlus} title={FILL_IN} hint={fillInOffer(plan)}>
            <Toggle label={FILL_IN} value={fillsIn} onChange={importer.setFillsIn} />
          </Row>
        </Group>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAPS.large, paddingTop: GAPS.tight },
  titles: { gap: GAPS.hair },
});
