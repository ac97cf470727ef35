/** A field's value, or the message to show beside it. */
export type Checked<T> = { value: T } | { error: string };

/** `choices` are the valid readings, spelled so that the field takes them. */
export const unclear = (typed: string, choices: string[]): { error: string } => ({
  error: `“${typed}” is not clear. Type ${choices.join(' or ')}.`,
});

type FieldErrors<T> = Partial<Record<keyof T, string>>;
export type CheckedForm<T> = { values: T } | { errors: FieldErrors<T> };

export function checkForm<T extends object>(fields: {
  [Name in keyof T]: Checked<T[Name]>;
}): CheckedForm<T> {
  const values: Partial<T> = {};
  const errors: FieldErrors<T> = {};
  for (const name in fields) {
    const field: Checked<T[typeof name]> = fields[name];
    if ('error' in field) errors[name] = field.error;
    else values[name] = field.value;
  }
  return Object.keys(errors).length > 0 ? { errors } : { values: values as T };
}

/** Gives a field's stored value while its text is as it was first shown, which may be rounded. */
export const keepUntouched =
  <T>(stored: T | null, shown: Record<keyof T, string>, text: Record<keyof T, string>) =>
  <Name extends keyof T>(name: Name): { value: T[Name] } | undefined =>
    stored && text[name].trim() === shown[name] ? { value: stored[name] } : undefined;
