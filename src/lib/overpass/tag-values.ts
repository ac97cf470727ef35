/** A tag may hold several values, in any case. */
export const valuesOf = (tag: string): string[] =>
  tag
    .toLowerCase()
    .split(/[;,/+-]/)
    .map((value) => value.trim().replaceAll(' ', '_'));

const UNTIDY = /[^a-z_]/;
export const oneOf =
  (...values: string[]) =>
  (tag: unknown): boolean =>
    typeof tag === 'string' &&
    (values.includes(tag) ||
      (UNTIDY.test(tag) && valuesOf(tag).some((value) => values.includes(value))));

export const isNo = oneOf('no', 'none', 'false');
export const isSet = (tag: unknown): boolean => tag !== undefined && !isNo(tag);

// Values of `access`, and of the keys that narrow it to one kind of traffic.
export const deniesAccess = oneOf('no', 'private', 'military', 'closed');
export const isOpen = oneOf('yes', 'designated', 'permissive', 'destination', 'official');
export const isPublic = oneOf('yes', 'designated', 'permissive', 'public');
export const isPermit = oneOf('permit', 'license', 'licence');
