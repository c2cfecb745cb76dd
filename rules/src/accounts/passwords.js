import { z } from 'zod';

const RUNS = [
  '01234567890123456789',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
  '1q2w3e4r5t6y7u8i',
];
const FIRST_GUESSES = [
  'password',
  'password1',
  'passw0rd',
  'iloveyou',
  'qwer1234',
  'asdf1234',
  'abcd1234',
  '1234qwer',
  'qwerty123',
];

// Five guesses lock an account, so only what anyone would try first is refused.
function isGuessable(password) {
  const text = password.normalize('NFKC').toLowerCase();
  const backwards = [...text].reverse().join('');
  return (
    new Set(text).size < 4 ||
    FIRST_GUESSES.includes(text) ||
    RUNS.some((run) => run.includes(text) || run.includes(backwards))
  );
}

export const anyPassword = z.string().min(1).max(200);

export const newPassword = z
  .string()
  .min(8)
  .max(200)
  .refine((password) => !isGuessable(password), 'This password is too easy to guess.');
