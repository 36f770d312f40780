import { readChart } from '@downstage/core/charts';
import { parseKey } from '@downstage/core/chords';
import type { SongForm } from '@downstage/core/songs';
import { useDeferredValue, useId, useMemo, type ReactNode } from 'react';
import { ChartView } from '../../components/chart/ChartView';

/** The chart as it is written, drawn behind the typing so that a long one never slows it. `children` show while it is empty. */
export function Preview({ texts, children }: { texts: SongForm; children: ReactNode }) {
  const labelId = useId();
  const { title, artist, key, lyrics } = useDeferredValue(texts);
  const chart = useMemo(() => readChart(lyrics, { key: parseKey(key) }), [lyrics, key]);
  const named = useMemo(() => ({ title, artist }), [title, artist]);
  return (
    <div className="field">
      <h2 id={labelId}>Preview</h2>
      <section aria-labelledby={labelId} tabIndex={0} className="card preview">
        {lyrics.trim() === '' ? (
          <div className="preview-empty">
            <p className="quiet">
              The chart appears here as you type. You can also paste one that has its chords above the words.
            </p>
            {children}
          </div>
        ) : (
          <ChartView chart={chart} song={named} />
        )}
      </section>
    </div>
  );
}
