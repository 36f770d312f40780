import type { FormRules } from '@downstage/core/setlists';
import { useRef, useState } from 'react';
import { useClient } from '../context';

/** Runs one save at a time, so that a double tap adds nothing twice. A failure is shown as a notice. */
export function useSave() {
  const { notices } = useClient();
  const isTaken = useRef(false);
  const [saving, setSaving] = useState(false);

  /** After a success it stays taken, because its sheet or page is still on screen while it leaves. */
  async function save(work: () => Promise<unknown>): Promise<void> {
    if (isTaken.current) return;
    isTaken.current = true;
    setSaving(true);
    isTaken.current = await notices.attempt(work());
    setSaving(false);
  }

  return { saving, save };
}

export interface Form<Name extends string = string> {
  field: (name: Name) => { value: string; error: string | undefined; onChangeText: (text: string) => void };
  saving: boolean;
  /** Saves and closes, or stays open with what was typed and says what is wrong. */
  submit: () => Promise<void>;
  /** Closes, after a question if anything was typed. */
  cancel: () => Promise<void>;
}

export function useForm<Name extends string, Values>(
  rulesAtOpening: FormRules<Name, Values>,
  write: (values: Values) => Promise<unknown>,
  onClose: () => void,
): Form<Name> {
  const { questions } = useClient();
  const [{ initial, schema }] = useState(rulesAtOpening);
  const [draft, setDraft] = useState(initial);
  const [wasRefused, setWasRefused] = useState(false);
  const { saving, save } = useSave();
  const reading = schema.safeParse(draft);
  const issues = wasRefused ? reading.error?.issues : undefined;

  return {
    field: (name) => ({
      value: draft[name] ?? '',
      error: issues?.find(({ path }) => path[0] === name)?.message,
      onChangeText: (text) => setDraft((typed) => ({ ...typed, [name]: text })),
    }),
    saving,
    async submit() {
      if (reading.success) await save(() => write(reading.data).then(onClose));
      else setWasRefused(true);
    },
    async cancel() {
      const isUntouched = (Object.keys(draft) as Name[]).every((name) => draft[name] === initial[name]);
      const question = {
        title: 'Discard changes?',
        message: 'What you typed has not been saved.',
        action: 'Discard',
        cancelLabel: 'Keep editing',
      };
      if (isUntouched || (await questions.confirm(question))) onClose();
    },
  };
}
