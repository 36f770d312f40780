import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

const connections = new Map<string, NitroSQLiteConnection>();

/** The library allows one connection to a file, so every caller gets the same one. */
export function connectionTo(name: string): NitroSQLiteConnection {
  const connection = connections.get(name) ?? openAfresh(name);
  connections.set(name, connection);
  return connection;
}

function openAfresh(name: string) {
  try {
    // The native connection outlives a reload of the JavaScript.
    NitroSQLite.native.close(name);
  } catch {
    // None was open.
  }
  return open({ name });
}
