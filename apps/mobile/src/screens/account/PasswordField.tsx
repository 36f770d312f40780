import { MIN_PASSWORD_LENGTH } from '@downstage/core/api';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { Field, IconButton, type FieldProps } from '../../components/ui';

export function PasswordField({ isNew, ...field }: FieldProps & { isNew?: boolean }) {
  const [revealed, setRevealed] = useState(false);
  return (
    <Field
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined}
      trailing={
        <IconButton
          icon={revealed ? EyeOff : Eye}
          label={revealed ? 'Hide what I type' : 'Show what I type'}
          tone="third"
          onPress={() => setRevealed(!revealed)}
        />
      }
      {...field}
    />
  );
}
