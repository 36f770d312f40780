import { readForm } from '@downstage/core/records';
import type { FormRules } from '@downstage/core/setlists';
import { useRef, useState } from 'react';
import { useClient } from '../context';
import { DISCARD_QUESTION, fieldProps, useForm } from '../forms';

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
  const form = useForm({
    initial,
    read: (typed) => readForm(schema, typed),
    async save(values) {
      await write(values);
      isSaved.current = true;
      onClose();
    },
  });

  return {
    field: (name) => fieldProps(form, name),
    busy: form.busy,
    failure: form.failure,
    async submit() {
      if (!isSaved.current) await form.submit();
    },
    async cancel() {
      const isTyped = (Object.keys(initial) as Name[]).some((name) => form.texts[name] !== initial[name]);
      if (isSaved.current || !isTyped || (await questions.confirm(DISCARD_QUESTION))) onClose();
    },
  };
}
