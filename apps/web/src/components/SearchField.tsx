import { Search } from 'lucide-react';
import type { ComponentProps } from 'react';

interface SearchFieldProps extends ComponentProps<'input'> {
  label: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, onChangeText, children, ...input }: SearchFieldProps) {
  return (
    <label className="search-field">
      <Search />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        autoComplete="off"
        spellCheck={false}
        onChange={(event) => onChangeText(event.target.value)}
        {...input}
      />
      {children}
    </label>
  );
}
