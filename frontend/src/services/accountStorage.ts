import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseStoredJson, stringifyStoredJson } from './storedJson';

const ROOT_PREFIX = 'account/';
// Text that exists only on this device. Every other entry can be fetched again.
const UNSENT_TEXT_KEY = new RegExp(`^${ROOT_PREFIX}[^/]+/(outbox|draft|sentText)/`);

/** The signed-in account's data on this device. Reads come from memory, so they are synchronous. */
export interface AccountStorage {
  read<Value>(key: string): Value | undefined;
  readAll<Value>(keyPrefix: string): Value[];
  write(key: string, value: unknown): Promise<void>;
  /** For copies of server data, where a failed write loses nothing. */
  writeCache(key: string, value: unknown): void;
  remove(key: string): Promise<void>;
}

let openUserId: string | null = null;

async function getAccountKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ROOT_PREFIX));
}

export async function clearAccountStorage(): Promise<void> {
  openUserId = null;
  await AsyncStorage.multiRemove(await getAccountKeys());
}

/** Keeps the outbox and the drafts. An open `AccountStorage` still holds the rest in memory. */
export async function clearCachedAccountData(): Promise<void> {
  const keys = await getAccountKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !UNSENT_TEXT_KEY.test(key)));
}

/** Android allows 6 MB and browsers about 5, so cached chats must give way to unsent text. */
async function storeText(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text);
  } catch (error) {
    if (!UNSENT_TEXT_KEY.test(key)) throw error;
    await clearCachedAccountData();
    await AsyncStorage.setItem(key, text);
  }
}

/** A corrupt entry counts as absent, since it would otherwise crash every start. */
function parseEntry<Value>(text: string | null | undefined): Value | undefined {
  try {
    return text ? parseStoredJson<Value>(text) : undefined;
  } catch {
    return undefined;
  }
}

/** Also removes what another account left behind when its session expired without a sign-out. */
export async function openAccountStorage(userId: string): Promise<AccountStorage> {
  const prefix = `${ROOT_PREFIX}${userId}/`;
  const keys = await getAccountKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(prefix)));
  const entries = new Map(
    await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix))),
  );
  openUserId = userId;

  async function write(key: string, value: unknown): Promise<void> {
    // A listener can fire between the sign-out and the unmount.
    if (openUserId !== userId) return;
    const text = stringifyStoredJson(value);
    entries.set(prefix + key, text);
    await storeText(prefix + key, text);
  }

  return {
    read<Value>(key: string) {
      return parseEntry<Value>(entries.get(prefix + key));
    },
    readAll<Value>(keyPrefix: string) {
      return [...entries]
        .filter(([key]) => key.startsWith(prefix + keyPrefix))
        .map(([, text]) => parseEntry<Value>(text))
        .filter((value) => value !== undefined);
    },
    write,
    writeCache(key, value) {
      write(key, value).catch(() => undefined);
    },
    async remove(key) {
      entries.delete(prefix + key);
      await AsyncStorage.removeItem(prefix + key);
    },
  };
}
