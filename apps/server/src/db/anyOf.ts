import { sql } from 'kysely';

/** For `where column = anyOf(values)`. Unlike `in`, it is one parameter, and the list may be empty. */
export const anyOf = (values: string[]) => sql<string>`any(${values})`;
