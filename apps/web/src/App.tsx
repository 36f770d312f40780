import { ClientContext, useLaunch } from '@downstage/client';
import { RouterProvider } from 'react-router/dom';
import { Failure } from './components/Failure';
import { router } from './router';
import { browserServices, LAUNCH_OPTIONS } from './services';
import { QuestionDialog } from './shell/QuestionDialog';
import { Toasts } from './shell/Toasts';

export function App() {
  const launch = useLaunch(browserServices, LAUNCH_OPTIONS);
  if (launch.stage === 'opening') return null;
  if (launch.stage === 'unreadable') {
    return (
      <main className="page">
        <Failure title="Your library could not be opened" detail={launch.detail} onRetry={launch.retry} />
      </main>
    );
  }
  return (
    <ClientContext value={launch.client}>
      <RouterProvider router={router} />
      <QuestionDialog />
      <Toasts />
    </ClientContext>
  );
}
