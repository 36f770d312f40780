import { useId, useRef, useState, type KeyboardEvent } from 'react';
import { useNavigate } from 'react-router';
import { SearchField } from '../components/SearchField';
import { Words } from '../components/ui';
import { shortcutLabel, useShortcut } from '../hooks/useShortcut';
import { useQuickResults } from './useQuickResults';

/** Jumps to a song or a setlist from any page. */
export function QuickSearch() {
  const navigate = useNavigate();
  const listId = useId();
  const input = useRef<HTMLInputElement>(null);
  const [typed, setTyped] = useState('');
  const [active, setActive] = useState(0);
  const results = useQuickResults(typed);
  const hasResults = results.length > 0;
  useShortcut('K', () => input.current?.focus());

  function type(text: string) {
    setTyped(text);
    setActive(0);
  }

  function open(to: string) {
    type('');
    void navigate(to);
  }

  function onKeyDown(event: KeyboardEvent) {
    const chosen = results[active];
    if (event.key === 'Enter' && chosen && !event.nativeEvent.isComposing) open(chosen.to);
    if (!hasResults || (event.key !== 'ArrowDown' && event.key !== 'ArrowUp')) return;
    event.preventDefault();
    setActive((active + results.length + (event.key === 'ArrowDown' ? 1 : -1)) % results.length);
  }

  return (
    <search className="quick-search">
      <SearchField
        ref={input}
        label="Jump to a song or setlist"
        role="combobox"
        aria-expanded={hasResults}
        aria-controls={listId}
        aria-activedescendant={results[active] && `${listId}-${active}`}
        value={typed}
        onChangeText={type}
        onKeyDown={onKeyDown}
      >
        <kbd>{shortcutLabel('K')}</kbd>
      </SearchField>
      {/* A press on a result must not take the focus, since the list goes with it. */}
      <div
        className="quick-results"
        hidden={typed.trim() === ''}
        onMouseDown={(event) => event.preventDefault()}
      >
        <div id={listId} role="listbox" aria-label="Results" hidden={!hasResults}>
          {results.map(({ to, tile, title, hint }, index) => (
            <div
              key={to}
              id={`${listId}-${index}`}
              role="option"
              aria-selected={index === active}
              onPointerMove={() => setActive(index)}
              onClick={() => open(to)}
            >
              {tile}
              <Words oneLine title={title} hint={hint} />
            </div>
          ))}
        </div>
        {!hasResults && <p role="status">No song or setlist matches.</p>}
      </div>
    </search>
  );
}
