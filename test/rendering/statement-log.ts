import type { TestServices } from '../test-services';

/** Returns a list that receives the SQL of each query and each write, with single spaces. */
export function recordStatements({ sqlite }: TestServices): string[] {
  const statements: string[] = [];
  const openDatabase = sqlite.openDatabase.bind(sqlite);

  function recordStatement(source: string): string {
    statements.push(source.replace(/\s+/g, ' '));
    return source;
  }

  sqlite.openDatabase = async (name) => {
    const connection = await openDatabase(name);
    return {
      ...connection,
      runAsync: (source, parameters) => connection.runAsync(recordStatement(source), parameters),
      getAllAsync: (source, parameters) =>
        connection.getAllAsync(recordStatement(source), parameters),
    };
  };
  return statements;
}
