import type { ComponentType } from 'react';
import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { NotFound } from './components/NotFound';
import type { Place } from './shell/Breadcrumbs';
import { RouteFailure } from './shell/RouteFailure';
import { Shell } from './shell/Shell';
import { WholeLibrary } from './shell/WholeLibrary';
import { SignInPage } from './views/signIn/SignInPage';
import { SongsPage } from './views/songs/SongsPage';

const LAZY_PAGES = {
  song: async () => (await import('./views/song/SongPage')).SongPage,
  songEditor: async () => (await import('./views/songEditor/SongEditorPage')).SongEditorPage,
  setlists: async () => (await import('./views/setlists/SetlistsPage')).SetlistsPage,
  setlist: async () => (await import('./views/setlist/SetlistPage')).SetlistPage,
  floorSheet: async () => (await import('./views/print/FloorSheetPage')).FloorSheetPage,
  songbook: async () => (await import('./views/print/SongbookPage')).SongbookPage,
  importing: async () => (await import('./views/import/ImportPage')).ImportPage,
  deleted: async () => (await import('./views/account/RecentlyDeletedPage')).RecentlyDeletedPage,
  account: async () => (await import('./views/account/AccountPage')).AccountPage,
};

/** Fetches the other pages behind the first, so that they all open if the connection drops. */
export const fetchPagesAhead = () => Promise.allSettled(Object.values(LAZY_PAGES).map((load) => load()));

/** The router would leave a page blank if its code failed to load, so this hands the error to its boundary. */
const failedPage = (error: unknown) => (): never => {
  throw error;
};

const page = (path: string, load: () => Promise<ComponentType>, handle: Place): RouteObject => ({
  path,
  handle,
  lazy: { Component: () => load().catch(failedPage) },
  ErrorBoundary: RouteFailure,
  HydrateFallback: () => null,
});

const SONGS = { label: 'Songs', to: '/songs' };
const SETLISTS = { label: 'Setlists', to: '/setlists' };
const ACCOUNT = { label: 'Account', to: '/account' };

export const router = createBrowserRouter([
  { path: 'sign-in', element: <SignInPage mode="signIn" />, ErrorBoundary: RouteFailure },
  { path: 'sign-up', element: <SignInPage mode="signUp" />, ErrorBoundary: RouteFailure },
  {
    Component: Shell,
    ErrorBoundary: RouteFailure,
    children: [
      { index: true, element: <Navigate to="/songs" replace /> },
      { path: 'songs', Component: SongsPage, ErrorBoundary: RouteFailure, handle: { section: SONGS } },
      {
        Component: WholeLibrary,
        children: [
          page('songs/new', LAZY_PAGES.songEditor, { section: SONGS, leaf: 'New song' }),
          page('songs/:songId', LAZY_PAGES.song, { section: SONGS }),
          page('songs/:songId/edit', LAZY_PAGES.songEditor, { section: SONGS, leaf: 'Edit' }),
          page('setlists', LAZY_PAGES.setlists, { section: SETLISTS }),
          page('setlists/:setlistId', LAZY_PAGES.setlist, { section: SETLISTS }),
          page('setlists/:setlistId/floor-sheet', LAZY_PAGES.floorSheet, {
            section: SETLISTS,
            leaf: 'Floor sheet',
          }),
          page('setlists/:setlistId/songbook', LAZY_PAGES.songbook, { section: SETLISTS, leaf: 'Songbook' }),
          page('import', LAZY_PAGES.importing, { leaf: 'Import and export' }),
          page('account', LAZY_PAGES.account, { section: ACCOUNT }),
          page('account/deleted', LAZY_PAGES.deleted, { section: ACCOUNT, leaf: 'Recently deleted' }),
        ],
      },
      { path: '*', element: <NotFound what="page" />, handle: { leaf: 'Not found' } },
    ],
  },
]);
