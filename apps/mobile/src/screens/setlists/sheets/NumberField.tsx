import { GAPS } from '@downstage/core/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, Label, type FieldProps } from '../../../components/ui';

const SHORT_UNITS = { minutes: 'min', seconds: 'sec' };

export function NumberField({ unit, ...field }: FieldProps & { unit: keyof typeof SHORT_UNITS }) {
  return (
    <Field
      aria-label={`${field.label} in ${unit}`}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <Label variant="hint" tone="third" aria-hidden style={styles.unit}>
          {SHORT_UNITS[unit]}
        </Label>
      }
      {...field}
    />
  );
}

export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{first}</View>
      <View style={styles.half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { alignSelf: 'center', paddingRight: GAPS.medium },
  pair: { flexDirection: 'row', gap: GAPS.medium },
  half: { flex: 1 },
});
