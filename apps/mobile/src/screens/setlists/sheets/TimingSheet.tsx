import { useTimingForm, type PlannedSetlist } from '@downstage/client/setlists';
import { HINTS } from '@downstage/core/wording';
import { Field, Label } from '../../../components/ui';
import type { SheetControl } from '../useSheet';
import { FormSheet } from './FormSheet';
import { FieldPair, NumberField } from './NumberField';

export function TimingSheet({ planned, visible, onClose }: SheetControl & { planned: PlannedSetlist }) {
  const { form, breaks } = useTimingForm(planned, onClose);
  const usualTarget = form.field('setTargetSec');
  return (
    <FormSheet form={form} visible={visible} title="Timing">
      <Label variant="hint" tone="second">
        {HINTS.timing}
      </Label>
      <FieldPair>
        <Field
          label="Start time"
          hint="Such as 20:30"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          {...form.field('startTime')}
        />
        <NumberField label="Gap" unit="seconds" hint="Between songs" {...form.field('gapSec')} />
      </FieldPair>
      <NumberField
        label="Set length"
        unit="minutes"
        hint={
          breaks.length > 0
            ? 'The target for Set 1, and for later sets without their own'
            : 'The target, gaps included'
        }
        {...usualTarget}
      />
      {breaks.map(({ id, length, target }) => (
        <FieldPair key={id}>
          <NumberField label={length.label} unit="minutes" {...form.field(length.name)} />
          <NumberField
            label={target.label}
            unit="minutes"
            placeholder={usualTarget.value}
            {...form.field(target.name)}
          />
        </FieldPair>
      ))}
    </FormSheet>
  );
}
