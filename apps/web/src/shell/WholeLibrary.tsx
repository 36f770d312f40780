import { useLibrary } from '@downstage/client/library';
import { Outlet } from 'react-router';
import { Loading } from '../components/ui';

/** Holds back the pages whose totals and lists would be wrong with only the first songs loaded. */
export function WholeLibrary() {
  return useLibrary(({ complete }) => complete) ? <Outlet /> : <Loading label="Opening your library" />;
}
