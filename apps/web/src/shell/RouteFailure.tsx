import { useClient } from '@downstage/client';
import { messageOf } from '@downstage/client/notices';
import { useRouteError } from 'react-router';
import { Failure } from '../components/Failure';
import { LinkButton } from '../components/ui';

export function RouteFailure() {
  const error = useRouteError();
  const { notices } = useClient();

  // Only a reload fetches a failed page again, and one without the server would close the whole site.
  async function reloadIfReachable() {
    const answer = await fetch('/', { method: 'HEAD', cache: 'no-store' }).catch(() => null);
    if (answer?.ok) location.reload();
    else notices.showError('Still can’t reach the server. Your changes are safe in this browser.');
  }

  const detail = navigator.onLine ? messageOf(error) : 'You are offline. Try again once you are connected.';
  return (
    <div className="page">
      <Failure title="This page could not be shown" detail={detail} onRetry={reloadIfReachable}>
        <LinkButton to="/songs">Go to your songs</LinkButton>
      </Failure>
    </div>
  );
}
