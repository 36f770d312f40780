import { useAddToSetlist } from '@downstage/client/setlists';
import Plus from 'lucide-react-native/icons/plus';
import { Button, Sheet } from '../../components/ui';
import { Agenda } from './list/Agenda';
import { SetlistRow } from './list/SetlistRow';
import { NewSetlistSheet } from './sheets/DetailsSheet';
import { useSheet, type SheetControl } from './useSheet';

function Choices({ songIds, onAdded }: { songIds: readonly string[]; onAdded: () => void }) {
  const { markFor, addTo } = useAddToSetlist(songIds, onAdded);
  return (
    <Agenda
      renderRow={(setlist, isPast) => (
        <SetlistRow
          setlistId={setlist.id}
          isPast={isPast}
          remark={markFor(setlist)}
          onPress={() => addTo(setlist)}
        />
      )}
    />
  );
}

export function AddToSetlistSheet({
  songIds,
  visible,
  onClose,
}: SheetControl & { songIds: readonly string[] }) {
  const creation = useSheet<true>();
  return (
    <>
      <Sheet
        title="Add to setlist"
        visible={visible && !creation.control.visible}
        onClose={onClose}
        holdsList
        footer={<Button label="New setlist" icon={Plus} onPress={() => creation.open(true)} />}
      >
        <Choices songIds={songIds} onAdded={onClose} />
      </Sheet>
      <NewSetlistSheet key={creation.opening} {...creation.control} songIds={songIds} onCreated={onClose} />
    </>
  );
}
