import { useClient } from '@downstage/client';
import { useShownNotices, type Notice } from '@downstage/client/notices';
import { CircleAlert } from 'lucide-react';
import { createPortal } from 'react-dom';
import { useTopDialog } from '../components/ui';
import { useShortcut } from '../hooks/useShortcut';

export function Toasts() {
  const { notices } = useClient();
  const shown = useShownNotices();

  function act({ id, action }: Notice) {
    notices.dismiss(id);
    action?.run();
  }

  // A toast is gone before Tab could reach it.
  const undoable = shown.findLast(({ action }) => action?.label === 'Undo');
  useShortcut('Z', () => undoable && act(undoable), { whileTyping: false });

  return createPortal(
    <div role="status" aria-label="Notices" aria-atomic={false} className="toasts">
      {shown.map((notice) => (
        <div key={notice.id} role={notice.isError ? 'alert' : undefined} className="toast">
          {notice.isError && <CircleAlert />}
          <span>{notice.text}</span>
          {notice.action && (
            <button type="button" onClick={() => act(notice)}>
              {notice.action.label}
            </button>
          )}
        </div>
      ))}
    </div>,
    useTopDialog() ?? document.body,
  );
}
