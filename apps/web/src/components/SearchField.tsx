import { useSearchWarmUp } from '@downstage/client/songs';
import { Search } from 'lucide-react';
import type { ComponentProps } from 'react';

interface SearchFieldProps extends ComponentProps<'input'> {
  label: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, onChangeText, children, ...input }: SearchFieldProps) {
  const warmUp = useSearchWarmUp();
  return (
    <label className="search-field">
      <Search />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        autoComplete="off"
        spellCheck={false}
        onFocus={warmUp}
        onChange={(event) => onChangeText(event.target.value)}
        {...input}
      />
      {children}
    </label>
  );
}
