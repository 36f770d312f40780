import { createStore } from 'zustand';

interface Question<Value = unknown> {
  title: string;
  message: string;
  answers: { label: string; value: Value; destructive?: boolean }[];
  /** The way out, which every question has. */
  cancelLabel?: string;
}

interface OpenQuestion extends Question {
  answer: (value: unknown) => void;
}

/** The decision that the user is being asked for, if any. */
export function createQuestions() {
  const store = createStore<{ open: OpenQuestion | null }>(() => ({ open: null }));

  /** Resolves to the chosen answer's value, or to null when the user backs out. */
  function ask<const Value>(question: Question<Value>): Promise<Value | null> {
    store.getState().open?.answer(null);
    return new Promise((resolve) => {
      const open: OpenQuestion = {
        ...question,
        answer(value) {
          if (store.getState().open === open) store.setState({ open: null });
          resolve(value as Value | null);
        },
      };
      store.setState({ open });
    });
  }

  /** Asks before something is deleted or thrown away. */
  async function confirm({ action, ...wording }: Omit<Question, 'answers'> & { action: string }) {
    return (await ask({ ...wording, answers: [{ label: action, value: true, destructive: true }] })) ?? false;
  }

  return { store, ask, confirm };
}
