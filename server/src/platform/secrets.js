import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

/** Made once and kept in the database, so that every process and every restore agrees on it. */
export async function loadSecret(db, name, make = () => randomBytes(32).toString('base64url')) {
  await db
    .insertInto('secrets')
    .values({ name, value: make() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return value;
}

export const signatureOf = (secret, text) => createHmac('sha256', secret).update(text).digest('base64url');

const digest = (text) => createHash('sha256').update(text).digest();

export const sameSecret = (a, b) => timingSafeEqual(digest(a), digest(b));
