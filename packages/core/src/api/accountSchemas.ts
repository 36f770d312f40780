import { z } from 'zod';
import { plainText } from '../records';

export const MIN_PASSWORD_LENGTH = 8;

const EMAIL_HINT = 'Enter an e-mail address such as name@example.com.';

const email = plainText('E-mail')
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_HINT, abort: true })
  .regex(z.regexes.unicodeEmail, EMAIL_HINT);

const password = plainText('Password').max(1024, 'Password can have up to 1024 characters.');
const currentPassword = password.min(1, 'Enter your password.');
const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `Password needs ${MIN_PASSWORD_LENGTH} characters or more.`,
);

export const signUpSchema = z.object({ email, password: newPassword });
export const signInSchema = z.object({ email, password: currentPassword });
export const changePasswordSchema = z.object({ currentPassword, newPassword });
export const deleteAccountSchema = z.object({ password: currentPassword });

export const userSchema = z.object({ id: z.string(), email: z.string(), createdAt: z.iso.datetime() });
export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export const uploadAnswerSchema = z.object({ remoteKey: z.string() });
export const errorAnswerSchema = z.object({ message: z.string() });

export type Credentials = z.infer<typeof signInSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;

/** A server's address as people type it: the scheme may be missing and a slash may trail. */
export const serverAddressSchema = (allowsHttp: boolean) =>
  z
    .string()
    .trim()
    .overwrite((text) => (text.includes('://') ? text : `https://${text}`).replace(/\/$/, ''))
    .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i, 'Enter your server’s address, such as songs.example.com.')
    .refine(
      (url) => allowsHttp || /^https:/i.test(url),
      'The address must start with https://, to protect your password.',
    );
