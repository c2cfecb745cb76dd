import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const hashPassword = (password) => hash(password.normalize('NFKC'));

// Checked for an unknown ID, so that the time taken does not tell which IDs exist.
const decoy = await hashPassword(randomUUID());

export const passwordMatches = (stored, password) => verify(stored ?? decoy, password.normalize('NFKC'));
