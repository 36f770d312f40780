import { Field, type FieldProps } from '../../../components/ui';

export function NumberField({ unit = 'minutes', ...field }: FieldProps & { unit?: 'minutes' | 'seconds' }) {
  return (
    <Field
      aria-label={`${field.label} in ${unit}`}
      inputMode="numeric"
      trailing={
        <span aria-hidden className="small field-unit">
          {unit.slice(0, 3)}
        </span>
      }
      {...field}
    />
  );
}
