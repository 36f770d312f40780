import { useClient } from '@downstage/client';
import { keepBookmark, openStage, type Stage, type StageSource } from '@downstage/client/stage';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useEffect, useState } from 'react';
import { Page, PageScroll, PushedHeader, StateCard } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { AppearanceContext } from '../../theme';
import { StageContext } from './StageContext';
import { StageView } from './StageView';

/** Undefined while it opens, and null when there is nothing to play. */
function useOpenedStage(source: StageSource) {
  const client = useClient();
  const [opened, setOpened] = useState<{ stage?: Stage | null; failure?: unknown }>({});
  const { stage, failure } = opened;
  useEffect(() => {
    openStage(client, source).then(
      (stage) => setOpened({ stage }),
      (failure: unknown) => setOpened({ failure }),
    );
  }, [client, source]);
  useEffect(() => (stage ? keepBookmark(client, stage) : undefined), [client, stage]);
  // The screen's error boundary shows it, with a way to try again.
  if (failure) throw failure;
  return stage;
}

/** A toast from the last screen would cover the title, with its Undo on a zoom corner. */
function useClearedToasts() {
  const { notices } = useClient();
  useEffect(() => {
    for (const { id, isError } of notices.store.getState().shown) if (!isError) notices.dismiss(id);
  }, [notices]);
}

function NothingToPlay() {
  return (
    <>
      <PushedHeader title="" />
      <PageScroll>
        <StateCard icon={ListMusic} title="Nothing to play" message="Go back and add a song first." />
      </PageScroll>
    </>
  );
}

export function PerformanceScreen({ route }: ScreenProps<'Performance'>) {
  const stage = useOpenedStage(route.params);
  useClearedToasts();
  return (
    <AppearanceContext value="dark">
      {stage ? (
        <StageContext value={stage}>
          <StageView />
        </StageContext>
      ) : (
        <Page>{stage === null && <NothingToPlay />}</Page>
      )}
    </AppearanceContext>
  );
}
