import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteService } from '../sqlite';

export function createDeviceSqlite(): SqliteService {
  return { openDatabase: (name) => openDatabaseAsync(name) };
}
