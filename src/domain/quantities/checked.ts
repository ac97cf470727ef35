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
  const entries = Object.entries<Checked<unknown>>(fields);
  const errors = entries.flatMap(([name, field]) =>
    'error' in field ? [[name, field.error]] : [],
  );
  if (errors.length > 0) return { errors: Object.fromEntries(errors) as FieldErrors<T> };
  const values = entries.flatMap(([name, field]) =>
    'value' in field ? [[name, field.value]] : [],
  );
  return { values: Object.fromEntries(values) as T };
}

/** Gives a field's stored value while its text is as it was first shown, which may be rounded. */
export const keepUntouched =
  <T>(stored: T | null, shown: Record<keyof T, string>, text: Record<keyof T, string>) =>
  <Name extends keyof T>(name: Name): { value: T[Name] } | undefined =>
    stored && text[name].trim() === shown[name] ? { value: stored[name] } : undefined;
