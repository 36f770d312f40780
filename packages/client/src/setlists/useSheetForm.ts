import { readForm } from '@downstage/core/records';
import type { FormRules } from '@downstage/core/setlists';
import { useRef, useState } from 'react';
import { useClient } from '../context';
import { useForm } from '../forms';
import { DISCARD_QUESTION } from '../forms/discardQuestion';

export interface SheetForm<Name extends string = string> {
  field: (name: Name) => { value: string; error: string | undefined; onChangeText: (text: string) => void };
  busy: boolean;
  /** Why the last save failed. */
  failure: string | null;
  /** Saves and closes, or stays open with what was typed. */
  submit: () => Promise<void>;
  /** Closes, after a question if anything was typed. */
  cancel: () => Promise<void>;
}

/** A form in a sheet or dialog. It starts from what it was mounted with, so mount it anew for each opening. */
export function useSheetForm<Name extends string, Values>(
  rulesAtOpening: FormRules<Name, Values>,
  write: (values: Values) => Promise<unknown>,
  onClose: () => void,
): SheetForm<Name> {
  const { questions } = useClient();
  const [{ initial, schema }] = useState(rulesAtOpening);
  // The sheet can still be tapped while it slides away.
  const isSaved = useRef(false);
  const { texts, errors, busy, failure, set, submit } = useForm({
    initial,
    read: (typed) => readForm(schema, typed),
    async save(values) {
      await write(values);
      isSaved.current = true;
      onClose();
    },
  });

  return {
    field: (name) => ({ value: texts[name], error: errors[name], onChangeText: (text) => set(name, text) }),
    busy,
    failure,
    async submit() {
      if (!isSaved.current) await submit();
    },
    async cancel() {
      const isTyped = (Object.keys(texts) as Name[]).some((name) => texts[name] !== initial[name]);
      if (isSaved.current || !isTyped || (await questions.confirm(DISCARD_QUESTION))) onClose();
    },
  };
}
