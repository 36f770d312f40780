import type { FieldErrors, FormReading } from '@downstage/core/records';
import { useRef, useState } from 'react';
import { messageOf } from '../notices';

interface FormPlan<Name extends string, Value, Result> {
  initial: Record<Name, string>;
  read: (texts: Record<Name, string>) => FormReading<Name, Value>;
  save: (value: Value) => Promise<Result>;
}

/** A form's texts, a message for each bad field, and a save that keeps the texts when it fails. */
export function useForm<Name extends string, Value, Result>({
  initial,
  read,
  save,
}: FormPlan<Name, Value, Result>) {
  const [texts, setTexts] = useState(initial);
  const [errors, setErrors] = useState<FieldErrors<Name>>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);

  return {
    texts,
    errors,
    failure,
    busy,
    setTexts,
    set(name: Name, text: string) {
      setTexts((before) => ({ ...before, [name]: text }));
      setErrors((before) => ({ ...before, [name]: undefined }));
    },
    /** Resolves to null when a field is wrong or the save failed. */
    async submit(): Promise<Result | null> {
      const reading = read(texts);
      setErrors('errors' in reading ? reading.errors : {});
      setFailure(null);
      if ('errors' in reading || underWay.current) return null;
      underWay.current = true;
      setBusy(true);
      try {
        return await save(reading.value);
      } catch (error) {
        setFailure(messageOf(error));
        return null;
      } finally {
        underWay.current = false;
        setBusy(false);
      }
    },
  };
}
