import { MIN_PASSWORD_LENGTH } from '@downstage/core/api';
import { clsx } from 'clsx';
import { Eye, EyeOff } from 'lucide-react';
import { useId, useState, type ChangeEvent, type ComponentProps, type ReactNode } from 'react';
import { IconButton } from './Button';

interface Labelling {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  onChangeText: (text: string) => void;
  /** Drawn inside the box, before the text or after it. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Splits a field's props into its control's, and the frame that goes around the control. */
function useField<Own>({
  label,
  hint,
  error,
  className,
  onChangeText,
  leading,
  trailing,
  ...own
}: Labelling & Own) {
  const id = useId();
  const message = error ?? hint;
  const control = {
    id,
    dir: 'auto',
    autoComplete: 'off',
    'aria-invalid': !!error,
    'aria-describedby': message && `${id}-message`,
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      onChangeText(event.target.value),
    ...own,
  };
  const frame = (drawn: ReactNode) => (
    <div className={clsx('field', className)}>
      <label htmlFor={id}>{label}</label>
      <div className="field-box">
        {leading}
        {drawn}
        {trailing}
      </div>
      {message && (
        <p id={`${id}-message`} className={clsx('small', error && 'red')}>
          {message}
        </p>
      )}
    </div>
  );
  return { control, frame };
}

export type FieldProps = Labelling & ComponentProps<'input'>;

export function Field(props: FieldProps) {
  const { control, frame } = useField(props);
  return frame(<input {...control} />);
}

export function TextArea(props: Labelling & ComponentProps<'textarea'>) {
  const { control, frame } = useField(props);
  return frame(<textarea rows={4} {...control} />);
}

export function PasswordField({ isNew, ...field }: FieldProps & { isNew?: boolean }) {
  const [revealed, setRevealed] = useState(false);
  return (
    <Field
      type={revealed ? 'text' : 'password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      spellCheck={false}
      hint={isNew ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined}
      trailing={
        <IconButton
          icon={revealed ? EyeOff : Eye}
          label="Show what I type"
          aria-pressed={revealed}
          onClick={() => setRevealed(!revealed)}
        />
      }
      {...field}
    />
  );
}
