import { useStore, type StoreApi } from 'zustand';
import { saveTextFile } from '../../../apps/web/src/services/saveTextFile';
import type { Activity } from '../activity';

const SHOWN_LENGTH = 4000;

export function ActivityLog({ activity }: { activity: StoreApi<Activity> }) {
  const { keptAwake, shared, systemSettingsOpened } = useStore(activity);
  const latest = shared.at(-1);
  return (
    <section>
      <h2>What the app asked for</h2>
      <p>{keptAwake ? 'The screen is kept awake.' : 'The screen may sleep.'}</p>
      {systemSettingsOpened && <p>The system’s Settings were opened.</p>}
      {latest ? (
        <>
          <p>Shared “{latest.title}”:</p>
          <pre>{latest.text.slice(0, SHOWN_LENGTH)}</pre>
          <button onClick={() => saveTextFile({ name: latest.title, mimeType: 'text/plain', ...latest })}>
            Save it
          </button>
        </>
      ) : (
        <p>Nothing has been shared.</p>
      )}
    </section>
  );
}
