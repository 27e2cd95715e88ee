const STORAGE_KEY = 'accounts';

/**
 * Which log belongs to whom, and who is signed in. It is one value, so each change is atomic.
 * @typedef {object} Registry
 * @property {string} guestLogName The log that is open while nobody is signed in.
 * @property {{ email: string, userId: string, logName: string }[]} accounts
 * @property {string | null} email The current account's normalised email.
 * @property {string | null} token Null for a current account whose token the server refused.
 * @property {string[]} discardedLogNames Logs whose files have yet to be deleted.
 */
const INITIAL_REGISTRY = {
  guestLogName: 'log',
  accounts: [],
  email: null,
  token: null,
  discardedLogNames: [],
};

/** @returns {Promise<Registry>} */
export async function loadRegistry(storage) {
  return JSON.parse(await storage.getItem(STORAGE_KEY)) ?? INITIAL_REGISTRY;
}

export function saveRegistry(storage, registry) {
  return storage.setItem(STORAGE_KEY, JSON.stringify(registry));
}

export function findAccount(registry, email) {
  return registry.accounts.find((account) => account.email === email);
}

export function getCurrentLogName(registry) {
  return findAccount(registry, registry.email)?.logName ?? registry.guestLogName;
}

export function applySignOut(registry) {
  return { ...registry, email: null, token: null };
}

/** Signs out, and discards the log of `email`. */
export function applyAccountRemoval(registry, email) {
  return {
    ...applySignOut(registry),
    accounts: registry.accounts.filter((account) => account.email !== email),
    discardedLogNames: [...registry.discardedLogNames, findAccount(registry, email).logName],
  };
}

/**
 * An account that is new to this phone takes over the guest log. For any other the guest log is
 * discarded, so the caller must have copied it. `newGuestLogName` replaces it in both cases.
 */
export function applySignIn(registry, { email, userId, token }, newGuestLogName) {
  const account = findAccount(registry, email);
  const logName = account?.logName ?? registry.guestLogName;
  const otherAccounts = registry.accounts.filter((other) => other !== account);
  return {
    guestLogName: newGuestLogName,
    accounts: [...otherAccounts, { email, userId, logName }],
    email,
    token,
    discardedLogNames: [...registry.discardedLogNames, ...(account ? [registry.guestLogName] : [])],
  };
}
