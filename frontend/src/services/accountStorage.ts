import AsyncStorage from '@react-native-async-storage/async-storage';
import { parse, stringify } from 'superjson';

const ROOT_PREFIX = 'account/';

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
    const text = stringify(value);
    entries.set(prefix + key, text);
    await AsyncStorage.setItem(prefix + key, text);
  }

  return {
    read<Value>(key: string) {
      const text = entries.get(prefix + key);
      return text ? parse<Value>(text) : undefined;
    },
    readAll<Value>(keyPrefix: string) {
      return [...entries].flatMap(([key, text]) =>
        text && key.startsWith(prefix + keyPrefix) ? [parse<Value>(text)] : [],
      );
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
