import { useStore, type StoreApi } from 'zustand';
import type { Switches } from '../switches';
import { Choice } from './Choice';

export function SwitchBoard({ switches, restart }: { switches: StoreApi<Switches>; restart: () => void }) {
  const state = useStore(switches);

  function choice<Name extends keyof Switches>(
    name: Name,
    label: string,
    options: Record<string, Switches[Name]>,
  ) {
    function flip(value: Switches[Name]) {
      switches.setState({ [name]: value });
      // The app is handed its CloudFiles, or none, at launch.
      if (value === 'absent' || state[name] === 'absent') restart();
    }
    return <Choice label={label} options={options} value={state[name]} onChange={flip} />;
  }

  return (
    <section>
      <h2>Conditions</h2>
      {choice('airplaneMode', 'Airplane mode', { Off: false, On: true })}
      {choice('delayMs', 'Network delay', { None: 0, '2 seconds': 2000, '20 seconds': 20_000 })}
      {choice('refusal', 'Server', { Answers: null, 'Refuses (503)': 503, 'Signs out (401)': 401 })}
      {choice('fileAccess', 'File access', { Allowed: 'allowed', Denied: 'denied' })}
      {choice('dropbox', 'Dropbox', { Authorizes: 'granted', Denies: 'denied', 'As in a release': 'absent' })}
      {choice('storage', 'Storage', { Working: 'working', Full: 'full', Unreadable: 'unreadable' })}
    </section>
  );
}
