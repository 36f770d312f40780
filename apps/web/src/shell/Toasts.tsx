import { useClient } from '@downstage/client';
import { useShownNotices } from '@downstage/client/notices';
import { CircleAlert } from 'lucide-react';
import { createPortal } from 'react-dom';
import { useTopDialog } from '../components/ui';

export function Toasts() {
  const { notices } = useClient();
  const shown = useShownNotices();
  return createPortal(
    <div role="status" aria-label="Notices" aria-atomic={false} className="toasts">
      {shown.map(({ id, text, isError, action }) => (
        <div key={id} role={isError ? 'alert' : undefined} className="toast">
          {isError && <CircleAlert />}
          <span>{text}</span>
          {action && (
            <button
              type="button"
              onClick={() => {
                notices.dismiss(id);
                action.run();
              }}
            >
              {action.label}
            </button>
          )}
        </div>
      ))}
    </div>,
    useTopDialog() ?? document.body,
  );
}
