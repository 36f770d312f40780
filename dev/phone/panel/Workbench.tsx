import { useRef, useState } from 'react';
import { linkTo } from '../../samples/bundled';
import { generateSongs } from '../../samples/generateSongs';
import { SAMPLE_PATHS, sampleGig } from '../../samples/gig';
import type { SeedPlan } from '../seed';
import { ActivityLog } from './ActivityLog';
import { Choice } from './Choice';
import { PedalKeys } from './PedalKeys';
import { SwitchBoard } from './SwitchBoard';

const SCREENS = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 360, height: 640 },
  'Phone on its side': { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
};

const samples = () => sampleGig({ mp3: linkTo(SAMPLE_PATHS.mp3), pdf: linkTo(SAMPLE_PATHS.pdf) });

/** The app has a frame to itself, so that its window is the phone's screen. */
export function Workbench() {
  const [screen, setScreen] = useState(SCREENS.Phone);
  const [running, setRunning] = useState<{ page: Window; phone: Window['devPhone'] } | null>(null);
  const toSeed = useRef<SeedPlan | null>(null);

  function onLoad(page: Window) {
    const plan = toSeed.current;
    toSeed.current = null;
    if (!plan) return setRunning({ page, phone: page.devPhone });
    page.devPhone
      .seed(plan)
      .catch((error: Error) => alert(`The songs were not added: ${error.message}`))
      .finally(() => page.location.replace('app.html'));
  }

  function restartWith(plan: SeedPlan) {
    toSeed.current = plan;
    running?.page.location.replace('app.html?off');
    setRunning(null);
  }

  const restart = () => running?.page.location.reload();

  return (
    <>
      <iframe
        title="Phone"
        src="app.html"
        {...screen}
        onLoad={(event) => onLoad(event.currentTarget.contentWindow as Window)}
      />
      {!running && <aside>Getting the phone ready…</aside>}
      {running && (
        <aside>
          <h1>Downstage on a phone</h1>
          <section>
            <h2>Phone</h2>
            <Choice label="Screen" options={SCREENS} value={screen} onChange={setScreen} />
            <p className="buttons">
              <button onClick={() => restartWith(samples())}>Add sample songs</button>
              <button onClick={() => restartWith({ songs: generateSongs(10_000) })}>Add 10,000</button>
              <button onClick={restart}>Restart</button>
            </p>
          </section>
          <SwitchBoard switches={running.phone.switches} restart={restart} />
          <PedalKeys page={running.page} />
          <ActivityLog activity={running.phone.activity} />
        </aside>
      )}
    </>
  );
}
