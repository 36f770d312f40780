import { useLengthsForm, type PlannedSetlist } from '@downstage/client/setlists';
import { HINTS } from '@downstage/core/wording';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { Field, Label } from '../../../components/ui';
import type { SheetControl } from '../useSheet';
import { FormSheet } from './FormSheet';

export function LengthsSheet({ planned, visible, onClose }: SheetControl & { planned: PlannedSetlist }) {
  const { form, songs } = useLengthsForm(planned, onClose);
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <FormSheet form={form} visible={visible} title="Missing lengths">
      <Label variant="hint" tone="second">
        {HINTS.missingLengths}
      </Label>
      {songs.map(({ id, title }, index) => {
        const isLast = index === songs.length - 1;
        return (
          <Field
            key={id}
            ref={(input) => void (inputs.current[index] = input)}
            label={title}
            placeholder="mm:ss"
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            enterKeyHint={isLast ? 'done' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={isLast ? form.submit : () => inputs.current[index + 1]?.focus()}
            {...form.field(id)}
          />
        );
      })}
    </FormSheet>
  );
}
