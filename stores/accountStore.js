import { createStore } from 'zustand/vanilla';

import { copyLog, countLiveRecords } from '../services/accounts/logs';
import {
  applyAccountRemoval,
  applySignIn,
  applySignOut,
  findAccount,
  getCurrentLogName,
  loadRegistry,
  saveRegistry,
} from '../services/accounts/registry';
import { deleteAccount, revokeToken, savePreferences } from '../services/api/auth';
import { deleteLog, openLogServices } from '../services/openLogServices';
import { startSyncEngine } from '../services/sync/syncEngine';

const INITIAL_SYNC_STATUS = { phase: 'idle' };

const getSession = ({ email, token }) => ({ email, isSessionExpired: email !== null && !token });

/**
 * The current account, the services of its log, and the sync engine that joins the two.
 * `credentials` is the reply of `verifyCode`.
 */
export async function createAccountStore(platform, api) {
  let registry = await loadRegistry(platform.keyValueStorage);
  let engine = null;
  let isSyncEnabled = false;
  const initialLog = await openLogServices(platform, getCurrentLogName(registry));

  return createStore((set, get) => {
    async function commitRegistry(nextRegistry) {
      await saveRegistry(platform.keyValueStorage, nextRegistry);
      registry = nextRegistry;
    }

    async function handleTokenChange(token) {
      registry = { ...registry, token };
      set(getSession(registry));
      // If this fails, the next launch presents the old token and gets the same answer.
      await commitRegistry(registry).catch(() => {});
    }

    function startEngine() {
      if (!isSyncEnabled || !registry.token) return;
      engine ??= startSyncEngine({
        platform,
        api,
        log: get().log,
        token: registry.token,
        onStatusChange: (syncStatus) => set({ syncStatus }),
        onTokenChange: handleTokenChange,
      });
    }

    async function stopEngine() {
      const stoppingEngine = engine;
      engine = null;
      await stoppingEngine?.stop();
    }

    async function deleteDiscardedLogs() {
      if (registry.discardedLogNames.length === 0) return;
      for (const logName of registry.discardedLogNames) await deleteLog(platform, logName);
      await commitRegistry({ ...registry, discardedLogNames: [] });
    }

    async function switchRegistry(nextRegistry) {
      const { log: previousLog, email: previousEmail } = get();
      const logName = getCurrentLogName(nextRegistry);
      if (logName === previousLog.logName) {
        await commitRegistry(nextRegistry);
        set({ ...getSession(registry), syncStatus: INITIAL_SYNC_STATUS });
        return;
      }
      const log = await openLogServices(platform, logName);
      try {
        if (previousEmail === null) await copyLog(previousLog, log, platform.files);
        await commitRegistry(nextRegistry);
      } catch (error) {
        await log.database.close();
        throw error;
      }
      set({ ...getSession(registry), syncStatus: INITIAL_SYNC_STATUS, log, hasSwitchedLog: true });
      await previousLog.database.close();
    }

    /** Applies `updateRegistry(registry)` with sync stopped. If it rejects, nothing has changed. */
    async function changeAccount(updateRegistry) {
      await stopEngine();
      try {
        await switchRegistry(await updateRegistry(registry));
        // The registry still lists whatever could not be deleted, so the next change tries again.
        await deleteDiscardedLogs().catch(() => {});
      } finally {
        startEngine();
      }
    }

    return {
      ...getSession(registry),
      log: initialLog,
      hasSwitchedLog: false,
      /** @type {import('../services/sync/syncEngine').SyncStatus} */
      syncStatus: INITIAL_SYNC_STATUS,

      /** Syncs whichever account is signed in, until the returned function is called. */
      enableSync() {
        isSyncEnabled = true;
        startEngine();
        return () => {
          isSyncEnabled = false;
          return stopEngine();
        };
      },

      reconnectSync: async () => engine?.reconnect(),
      retrySync: async () => engine?.retry(),
      uploadPreferences: (preferences) => savePreferences(api, registry.token, preferences),

      /**
       * Returns this phone's record counts, by type, for an earlier account with the same email
       * that the server no longer has. Returns null if there was none.
       */
      async countEarlierAccountRecords({ email, userId }) {
        const account = findAccount(registry, email);
        if (!account || account.userId === userId) return null;
        if (email === registry.email) return countLiveRecords(get().log.database);
        const { database } = await openLogServices(platform, account.logName);
        return countLiveRecords(database).finally(database.close);
      },

      /** Opens the account's log, which the records made while signed out join. */
      signIn: (credentials, { shouldEraseEarlierLog = false } = {}) =>
        changeAccount((current) =>
          applySignIn(
            shouldEraseEarlierLog ? applyAccountRemoval(current, credentials.email) : current,
            credentials,
            `log-${platform.createId()}`,
          ),
        ),

      /** Works with no signal. The account's log stays on the phone, closed, until its next sign-in. */
      async signOut() {
        const { token } = registry;
        await changeAccount(applySignOut);
        // If this fails, nobody holds the token any more, and it expires.
        if (token) revokeToken(api, token).catch(() => {});
      },

      /** Erases the account on the server, and then its log on this phone. */
      deleteAccount: () =>
        changeAccount(async (current) => {
          await deleteAccount(api, current.token);
          return applyAccountRemoval(current, current.email);
        }),
    };
  });
}
