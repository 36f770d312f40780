import {
  describeJob,
  doneLabel,
  jobSourceOf,
  planImport,
  type ColumnMapping,
  type ImportJob,
  type ImportPlan,
  type Source,
} from '@downstage/core/importing';
import { createStore } from 'zustand';
import { messageOf } from '../notices/messageOf';
import type { Client } from '../openClient';
import type { PickedFile } from '../services';
import { readSources } from './readSources';
import { savePlan } from './savePlan';
import { createSlicer, type RunInSlices } from '../pacing';

export interface ImportState {
  /** Null while no import is open. */
  job: ImportJob | null;
  files: readonly PickedFile[];
  /** One for each file. A spreadsheet's holds its mapping. */
  sources: readonly Source[];
  /** Null until the files are read. While `activity` is `checking`, it is the previous mapping's. */
  plan: ImportPlan | null;
  fillsIn: boolean;
  activity: 'reading' | 'checking' | 'saving' | null;
  /** How far the reading or the saving is, from 0 to 1. */
  progress: number;
  /** Why the job failed. If there is a plan, confirming tries again. */
  failure: string | null;
}

const CLOSED: ImportState = {
  job: null,
  files: [],
  sources: [],
  plan: null,
  fillsIn: false,
  activity: null,
  progress: 0,
  failure: null,
};

export type Importer = ReturnType<typeof createImporter>;

/** One import at a time: files in, a preview, then all of it or nothing. No action rejects. */
export function createImporter(client: Pick<Client, 'library' | 'attachments' | 'notices'>) {
  const { library, notices } = client;
  const store = createStore(() => CLOSED);
  let latestTurn = 0;

  const isConfirmed = () => store.getState().activity === 'saving' || store.getState().job?.state === 'done';
  const report = (fraction: number) => store.setState({ progress: Math.floor(fraction * 100) / 100 });

  function settle(state: ImportJob['state'], plan: ImportPlan | null, failure: string | null = null) {
    store.setState(({ job }) => ({
      job: job && describeJob({ ...job, state }, plan),
      plan,
      failure,
      activity: null,
    }));
  }

  /** A newer turn, or closing, drops whatever an older one still has to say. */
  async function preview(getSources: (run: RunInSlices) => Promise<readonly Source[]>) {
    const turn = ++latestTurn;
    const run = createSlicer(() => turn === latestTurn);
    try {
      const sources = await getSources(run);
      const { songs } = await library.settled();
      const plan = await run(
        planImport(
          sources,
          [...songs.values()].filter(({ deleted }) => !deleted),
        ),
      );
      if (turn !== latestTurn) return;
      store.setState({ sources });
      settle('preview', plan);
    } catch (error) {
      if (turn === latestTurn) settle('failed', null, messageOf(error));
    }
  }

  return {
    store,

    /** Opens a new job at once, and resolves when its preview is ready. */
    start(files: readonly PickedFile[], from: 'device' | 'dropbox' = 'device'): Promise<void> {
      const source = from === 'dropbox' ? from : jobSourceOf(files);
      const job = describeJob({ id: library.newId(), source, state: 'preview' }, null);
      store.setState({ ...CLOSED, job, files, activity: 'reading' });
      return preview((run) => readSources(files, run, report));
    },

    async remap(sourceIndex: number, mapping: ColumnMapping): Promise<void> {
      if (isConfirmed()) return;
      const sources = store
        .getState()
        .sources.map((source, index) => (index === sourceIndex ? { ...source, mapping } : source));
      store.setState({ sources, activity: 'checking' });
      return preview(async () => sources);
    },

    setFillsIn(fillsIn: boolean) {
      if (!isConfirmed()) store.setState({ fillsIn });
    },

    /** Resolves to whether the import was stored. */
    async confirm(): Promise<boolean> {
      const { plan, fillsIn, files, activity } = store.getState();
      const outcome = plan && doneLabel(plan, fillsIn);
      if (!outcome || activity || isConfirmed()) return false;
      const turn = ++latestTurn;
      store.setState({ activity: 'saving', progress: 0, failure: null });
      try {
        await savePlan(
          client,
          { plan, fillsIn, files },
          (fraction) => turn === latestTurn && report(fraction),
        );
      } catch (error) {
        const failure = `Nothing was imported. ${messageOf(error)}`;
        if (turn === latestTurn) settle('failed', plan, failure);
        else notices.showError(failure);
        return false;
      }
      if (turn === latestTurn) settle('done', plan);
      notices.show(outcome);
      return true;
    },

    /** Lets go of the files. An import that is being saved carries on, and ends with a toast. */
    close() {
      latestTurn++;
      store.setState(CLOSED);
    },
  };
}
