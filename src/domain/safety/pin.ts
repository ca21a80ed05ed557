import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { DAY_MS } from '../dates';
import { newId } from '../ids';
import { LOCK_ID, type ChildLock } from '../records/safety';

export const PIN_LENGTH = 4;
export const FORGOTTEN_MS = DAY_MS;

/** As many as a tablet with no JIT can do without a felt pause. Each lock records its own number. */
const ROUNDS = 500;
const FREE_TRIES = 3;
/** A toddler's tapping must not shut the parents out for long. */
const WAIT_SECONDS = [15, 30, 60, 120, 300];

const hashOf = (pin: string, salt: string, rounds: number): string =>
  bytesToHex(pbkdf2(sha256, pin, salt, { c: rounds, dkLen: 32 }));

export const isPin = (pin: string): boolean => pin.length === PIN_LENGTH && /^\d+$/.test(pin);

export function lockFor(pin: string): ChildLock {
  const salt = newId() + newId();
  const hash = hashOf(pin, salt, ROUNDS);
  return { id: LOCK_ID, salt, rounds: ROUNDS, hash, failures: 0, waitUntil: 0, opensAt: null };
}

export const opens = (lock: ChildLock, pin: string): boolean => hashOf(pin, lock.salt, lock.rounds) === lock.hash;

export function afterWrongTry(lock: ChildLock, seenMs: number): ChildLock {
  const failures = lock.failures + 1;
  const seconds = WAIT_SECONDS[Math.min(failures - FREE_TRIES, WAIT_SECONDS.length) - 1] ?? 0;
  return { ...lock, failures, waitUntil: seconds && seenMs + seconds * 1000 };
}
