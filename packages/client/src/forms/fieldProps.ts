import type { FieldErrors } from '@downstage/core/records';

interface Form<Name extends string> {
  texts: Record<Name, string>;
  errors: FieldErrors<Name>;
  set: (name: Name, text: string) => void;
}

/** Ties a Field to one of a form's texts. */
export const fieldProps = <Name extends string>(form: Form<Name>, name: NoInfer<Name>) => ({
  value: form.texts[name],
  error: form.errors[name],
  onChangeText: (text: string) => form.set(name, text),
});
