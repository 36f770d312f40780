import { useSetlistPlan } from '@downstage/client/setlists';
import type { ScreenProps } from '../../navigation/routes';
import { Editor } from './editor/Editor';
import { MissingSetlist } from './MissingSetlist';

export function SetlistEditorScreen({ route }: ScreenProps<'SetlistEditor'>) {
  const planned = useSetlistPlan(route.params.setlistId);
  return planned ? <Editor planned={planned} /> : <MissingSetlist />;
}
