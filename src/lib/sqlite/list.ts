/** The right-hand side of IN, for a list that is bound as one JSON text. */
export const LIST = '(SELECT value FROM json_each(?))';
