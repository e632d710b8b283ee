import {
  type IdentifierNode,
  PostgresDialect,
  PostgresQueryCompiler,
  type KyselyPlugin,
  type UnknownRow,
} from 'kysely';

// The job of Kysely's CamelCasePlugin, which copies each query's whole tree and leaves wide rows as slow
// dictionaries. Under load those two were the server's largest costs.

function remembered(convert: (name: string) => string): (name: string) => string {
  const known = new Map<string, string>();
  return (name) => {
    let converted = known.get(name);
    if (converted === undefined) known.set(name, (converted = convert(name)));
    return converted;
  };
}

const toSnakeCase = remembered((name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
const toCamelCase = remembered((name) => name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()));

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier({ name }: IdentifierNode): void {
    super.compileUnwrappedIdentifier({ kind: 'IdentifierNode', name: toSnakeCase(name) });
  }
}

/** Writes the code's camelCase names as the schema's snake_case. */
export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): PostgresQueryCompiler {
    return new SnakeCaseCompiler();
  }
}

export const camelCaseRows: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    const columns = Object.keys(result.rows[0] ?? {}).map((column) => ({ column, key: toCamelCase(column) }));
    // Copies of one blank share its shape.
    const blank: UnknownRow = { ...Object.fromEntries(columns.map(({ key }) => [key, null])) };
    const rows = result.rows.map((stored) => {
      const row = { ...blank };
      for (const { column, key } of columns) row[key] = stored[column];
      return row;
    });
    return { ...result, rows };
  },
};
