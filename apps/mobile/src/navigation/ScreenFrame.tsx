import { ErrorBoundary, RestingContext } from '@downstage/client';
import { useLibrary } from '@downstage/client/library';
import { messageOf } from '@downstage/client/notices';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FailurePage } from '../components/FailurePage';
import { Loading, Page } from '../components/ui';

interface ScreenFrameProps {
  route: { name: string };
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactElement;
}

/** These can draw from the first page of songs. Totals elsewhere would be wrong without the rest. */
const SHOWN_WHILE_LOADING = ['Welcome', 'Tabs', 'Library'];

function ScreenFrame({ route, navigation, children }: ScreenFrameProps) {
  const canDraw = useLibrary(({ complete }) => complete || SHOWN_WHILE_LOADING.includes(route.name));
  return (
    <ErrorBoundary
      fallback={(error, retry) => (
        <FailurePage
          title="This screen could not be shown"
          detail={messageOf(error)}
          onRetry={retry}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      )}
    >
      {canDraw ? (
        children
      ) : (
        <Page>
          <Loading label="Opening your library" />
        </Page>
      )}
    </ErrorBoundary>
  );
}

export const framedScreen = (props: ScreenFrameProps) => <ScreenFrame {...props} />;

/** Screens beneath the stage rest, so that a zoom tap or a sync does not redraw them between pedal presses. */
function StackFrame(props: ScreenFrameProps) {
  const isStageOnTop = useNavigationState(({ routes }) => routes.at(-1)?.name === 'Performance');
  return (
    <RestingContext value={isStageOnTop && props.route.name !== 'Performance'}>
      <ScreenFrame {...props} />
    </RestingContext>
  );
}

export const framedStackScreen = (props: ScreenFrameProps) => <StackFrame {...props} />;
