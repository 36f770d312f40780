import { useStanding } from '@downstage/client/account';
import { useEffect, useRef, useState } from 'react';
import { Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { SignInAgainDialog } from '../views/signIn/SignInAgainDialog';
import { Breadcrumbs } from './Breadcrumbs';
import { QuickSearch } from './QuickSearch';
import { Sidebar } from './Sidebar';

/** A new page starts the keyboard and the screen reader at its content, unless it has placed the focus itself. */
function useFocusOnArrival(pathname: string) {
  const content = useRef<HTMLElement>(null);
  const shownPath = useRef(pathname);
  useEffect(() => {
    if (shownPath.current !== pathname && !content.current?.contains(document.activeElement)) {
      content.current?.focus({ preventScroll: true });
    }
    shownPath.current = pathname;
  }, [pathname]);
  return content;
}

export function Shell() {
  const standing = useStanding();
  const { pathname, search } = useLocation();
  const content = useFocusOnArrival(pathname);
  // A bookmark leads back here after signing in. Whoever follows a sign-out starts afresh.
  const [arrivedSignedOut] = useState(standing === 'signedOut');

  if (standing === 'signedOut') {
    return <Navigate to="/sign-in" replace state={arrivedSignedOut ? { wanted: pathname + search } : null} />;
  }
  return (
    <div className="shell">
      <button type="button" className="button solid skip-link" onClick={() => content.current?.focus()}>
        Skip to content
      </button>
      <Sidebar />
      <div className="shell-body">
        <header className="top-bar">
          <Breadcrumbs />
          <QuickSearch />
        </header>
        <main ref={content} tabIndex={-1}>
          <Outlet />
        </main>
      </div>
      {standing === 'expired' && <SignInAgainDialog />}
      <ScrollRestoration />
    </div>
  );
}
