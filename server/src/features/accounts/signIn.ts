import {
  fieldRefusal,
  type Instant,
  LAYERS,
  Refusal,
  type Session,
  type SignInInput,
  type SignUpInput,
  type User,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { type Account, findAccount } from '../../db/acrossPlants';
import { onDuplicate } from '../../db/clashes';
import { found } from '../../db/sql';
import { USER_COLUMNS } from '../../db/userColumns';
import type { PublicContext } from '../../http/route';
import { hashPassword, isPassword } from './passwords';
import { describeSession, issueToken } from './sessions';
import { guess, type Throttles } from './throttles';

type NewAccount = Pick<Account, 'plantId' | 'displayName' | 'email' | 'passwordHash' | 'role' | 'layers'>;

export async function createAccount(db: Knex, account: NewAccount, now: Instant): Promise<User> {
  const [user]: User[] = await db('users')
    .insert({ ...account, createdAt: now })
    .returning(db.raw(USER_COLUMNS))
    .catch(onDuplicate(fieldRefusal('email_taken', 'email')));
  return found(user);
}

export async function signUp(
  { db, now, ip }: PublicContext,
  throttle: Throttles,
  { password, ...person }: SignUpInput,
): Promise<Session> {
  await throttle('signUpsFromAddress', ip, now).count();
  const passwordHash = await hashPassword(password);
  const user = await createAccount(
    db,
    { ...person, passwordHash, plantId: null, role: 'admin', layers: [...LAYERS] },
    now,
  );
  return describeSession(db, await issueToken(db, user.id, now), now);
}

/** The active account that a password opens. An unknown address is throttled like any other. */
export async function checkPassword(
  { db, now, ip }: PublicContext,
  throttle: Throttles,
  { email, password }: SignInInput,
): Promise<Account | undefined> {
  const forAccount = throttle('wrongPasswordsForAccount', email, now);
  const opened = await guess([forAccount, throttle('wrongPasswordsFromAddress', ip, now)], async () => {
    const account = await findAccount(db, email);
    return (await isPassword(password, account?.passwordHash)) && account?.active ? account : undefined;
  });
  if (opened) await forAccount.clear();
  return opened;
}

export async function signIn(
  context: PublicContext,
  throttle: Throttles,
  input: SignInInput,
): Promise<Session> {
  const { db, now } = context;
  const account = await checkPassword(context, throttle, input);
  if (!account) throw new Refusal('wrong_password');
  const { id, passwordHash } = account;
  const token = await db.transaction(async (tx) => {
    // A reset or a deactivation while the password was being checked must not leave this session behind.
    const unchanged = await tx('users').where({ id, passwordHash, active: true }).forShare().first('id');
    if (!unchanged) throw new Refusal('wrong_password');
    return issueToken(tx, id, now);
  });
  return describeSession(db, token, now);
}
