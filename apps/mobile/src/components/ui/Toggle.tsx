import { Switch } from 'react-native';
import { usePalette } from '../../theme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  const { outline, accent, onSolid } = usePalette();
  // The browser's renderer has a second colour for the thumb when it is on.
  const thumbColors = { thumbColor: onSolid, activeThumbColor: onSolid };
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: outline, true: accent }}
      {...thumbColors}
    />
  );
}
