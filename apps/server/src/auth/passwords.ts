import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in whether "é" is one character or two. */
const normalized = (password: string) => password.normalize('NFKC');

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(normalized(password));

export const matchesPassword = (passwordHash: string, password: string) =>
  verify(passwordHash, normalized(password));
