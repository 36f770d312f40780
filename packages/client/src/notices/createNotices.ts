import { createStore } from 'zustand';
import { messageOf } from './messageOf';

export interface Notice {
  id: number;
  text: string;
  isError: boolean;
  action?: { label: string; run: () => void };
}

const MOST_AT_ONCE = 2;
const MS_PER_CHARACTER = 55;

const showingTime = ({ text, isError, action }: Notice) =>
  Math.max(action ? 5000 : isError ? 3800 : 2400, text.length * MS_PER_CHARACTER);

/** The toasts on screen. */
export function createNotices() {
  const store = createStore<{ shown: Notice[] }>(() => ({ shown: [] }));
  let lastId = 0;

  const dismiss = (id: number) =>
    store.setState(({ shown }) => ({ shown: shown.filter((one) => one.id !== id) }));

  function add(content: Omit<Notice, 'id'>) {
    const notice = { ...content, id: ++lastId };
    store.setState(({ shown }) => ({
      shown: [...shown.filter(({ text }) => text !== notice.text), notice].slice(-MOST_AT_ONCE),
    }));
    setTimeout(() => dismiss(notice.id), showingTime(notice));
  }

  const showError = (text: string, action?: Notice['action']) => add({ text, isError: true, action });

  return {
    store,
    dismiss,
    showError,
    show: (text: string, action?: Notice['action']) => add({ text, isError: false, action }),
    /** Shows why the work failed, if it does. Resolves to whether it succeeded. */
    attempt: (work: Promise<unknown>): Promise<boolean> =>
      work.then(
        () => true,
        (error: unknown) => {
          showError(messageOf(error));
          return false;
        },
      ),
  };
}
