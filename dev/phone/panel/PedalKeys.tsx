import { PEDAL_KEY_NAMES, PEDAL_KEYS } from '@downstage/core/pedal';

export function PedalKeys({ page }: { page: Window }) {
  return (
    <section>
      <h2>Pedal</h2>
      <p className="buttons">
        {PEDAL_KEYS.map((code) => (
          <button key={code} onClick={() => page.dispatchEvent(new KeyboardEvent('keydown', { code }))}>
            {PEDAL_KEY_NAMES[code]}
          </button>
        ))}
      </p>
      <small>Or click the phone and use those keys.</small>
    </section>
  );
}
