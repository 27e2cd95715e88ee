import { randomBytes, randomInt } from 'node:crypto';

import { ApiError } from './ApiError';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPTS_PER_CODE = 5;

const generateRandomId = () => randomBytes(16).toString('hex');

function normalizeEmail(email) {
  const normalizedEmail = String(email).trim().toLowerCase();
  if (!/^[^@\s]+@[^@\s]+\.[^@\s]+$/.test(normalizedEmail)) {
    throw new ApiError(422, 'invalid_request', 'body.email: It is not an email address.');
  }
  return normalizedEmail;
}

/** Codes, logins and accounts. Unlike the real server it has no rate limits, and no token expires. */
export function createAuth({ getTime, onCode }) {
  const codes = new Map();
  const logins = new Map();
  let users = new Map();

  return {
    requestCode(body) {
      const email = normalizeEmail(body.email);
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      codes.set(email, { code, expiresAt: getTime() + CODE_LIFETIME_MS, attemptCount: 0 });
      onCode(email, code);
    },

    verifyCode(body) {
      const email = normalizeEmail(body.email);
      const entry = codes.get(email);
      if (!entry || entry.expiresAt <= getTime()) {
        throw new ApiError(400, 'code_expired', 'code: It has expired or was already used.');
      }
      entry.attemptCount += 1;
      if (entry.attemptCount > MAX_ATTEMPTS_PER_CODE) {
        throw new ApiError(400, 'code_exhausted', 'code: It has had too many attempts.');
      }
      if (entry.code !== body.code)
        throw new ApiError(400, 'code_incorrect', 'code: It is incorrect.');

      codes.delete(email);
      if (!users.has(email)) {
        const ids = { id: generateRandomId(), epoch: generateRandomId() };
        users.set(email, { ...ids, revision: 0, versions: new Map(), files: new Map() });
      }
      const token = generateRandomId();
      const userId = users.get(email).id;
      logins.set(token, { email, userId });
      return { token, userId, email, preferences: users.get(email).preferences ?? null };
    },

    /** Returns the user that `token` names, or undefined. */
    findUser(token) {
      const login = logins.get(token);
      const user = users.get(login?.email);
      return user?.id === login?.userId ? user : undefined;
    },

    signOut: (token) => void logins.delete(token),
    deleteAccount: (token) => void users.delete(logins.get(token).email),
    listUsers: () => [...users.values()],
    createBackup: () => structuredClone(users),

    restoreBackup(backup) {
      users = structuredClone(backup);
      for (const user of users.values()) user.epoch = generateRandomId();
      logins.clear();
      codes.clear();
    },
  };
}
