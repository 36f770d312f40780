import { randomBytes } from 'node:crypto';
import { signInSchema } from '@downstage/core/api';
import { countOf } from '@downstage/core/text';
import { hashPassword } from './auth/passwords';
import { openStores } from './openStores';
import { runProgram } from './runProgram';
import { readSettings } from './settings';
import type { Stores } from './stores';

const USAGE = `Usage: npm run operator -- <command>

  reset-password <e-mail>   Give the account a new random password, and sign its devices out
  revoke-tokens             Sign every device out, as the last step of a restore`;

/** The password is made here, so that it never lands in a shell's history. */
async function resetPassword({ accounts }: Stores, typedEmail: string): Promise<string> {
  const email = signInSchema.shape.email.safeParse(typedEmail).data;
  const account = email && (await accounts.find('email', email));
  if (!account) throw new Error(`No account has the e-mail address ${typedEmail}.`);
  const password = randomBytes(12).toString('base64url');
  await accounts.setPassword(account.id, await hashPassword(password));
  return `The new password for ${account.email} is ${password}`;
}

async function revokeTokens({ tokens }: Stores): Promise<string> {
  return `Signed out ${countOf(await tokens.removeAll(), 'device')}.`;
}

function commandFor([name, email, ...rest]: string[]): (stores: Stores) => Promise<string> {
  if (name === 'reset-password' && email && rest.length === 0)
    return (stores) => resetPassword(stores, email);
  if (name === 'revoke-tokens' && email === undefined) return revokeTokens;
  throw new Error(USAGE);
}

await runProgram(async () => {
  const command = commandFor(process.argv.slice(2));
  const stores = await openStores(readSettings(process.env));
  console.log(await command(stores).finally(stores.close));
});
