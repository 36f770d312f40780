import { useSetlistPlan } from '@downstage/client/setlists';
import { useParams } from 'react-router';
import { NotFound } from '../../components/NotFound';
import { SetlistEditor } from './SetlistEditor';

export function SetlistPage() {
  const { setlistId } = useParams();
  const planned = useSetlistPlan(setlistId);
  return planned ? <SetlistEditor key={setlistId} planned={planned} /> : <NotFound what="setlist" />;
}
