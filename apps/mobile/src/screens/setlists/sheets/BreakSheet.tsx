import { useBreakForm, useNewBreakForm, type PlannedSetlist } from '@downstage/client/setlists';
import { GAPS } from '@downstage/core/design';
import type { BreakItem } from '@downstage/core/records';
import { HINTS } from '@downstage/core/wording';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { Field, IconButton, Label } from '../../../components/ui';
import type { SheetControl } from '../useSheet';
import { FormSheet } from './FormSheet';
import { FieldPair, NumberField } from './NumberField';

function BreakFields({ form }: { form: ReturnType<typeof useBreakForm> }) {
  return (
    <>
      <Field label="Label" placeholder={HINTS.breakLabel} {...form.field('breakLabel')} />
      <FieldPair>
        <NumberField label="Break length" unit="minutes" {...form.field('breakSec')} />
        <NumberField label="Next set’s length" unit="minutes" {...form.field('setTargetSec')} />
      </FieldPair>
    </>
  );
}

export function NewBreakSheet(props: SheetControl & { planned: PlannedSetlist; afterItemId?: string }) {
  const { form, place, earlier, later } = useNewBreakForm(props.planned, props.afterItemId, props.onClose);
  return (
    <FormSheet form={form} visible={props.visible} title="Insert break" action="Insert">
      <View style={styles.place}>
        <Label variant="strong" numberOfLines={2} aria-live="polite" style={styles.words}>
          {place}
        </Label>
        <IconButton
          icon={ChevronUp}
          label="One song earlier"
          kind="filled"
          disabled={!earlier}
          onPress={earlier}
        />
        <IconButton
          icon={ChevronDown}
          label="One song later"
          kind="filled"
          disabled={!later}
          onPress={later}
        />
      </View>
      <BreakFields form={form} />
    </FormSheet>
  );
}

export function BreakSheet({
  setlistId,
  item,
  visible,
  onClose,
}: SheetControl & { setlistId: string; item: BreakItem }) {
  const form = useBreakForm(setlistId, item, onClose);
  return (
    <FormSheet form={form} visible={visible} title="Break">
      <BreakFields form={form} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: GAPS.small },
  words: { flex: 1 },
});
