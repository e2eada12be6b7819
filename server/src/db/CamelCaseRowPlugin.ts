import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

/** Converts column names once per result instead of once per row, and leaves JSON values alone. */
export class CamelCaseRowPlugin extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({
      name,
      key: this.camelCase(name),
    }));
    // Copies of one object share its layout; a wide row built key by key is a slow hash table.
    const emptyRow = Object.fromEntries(columns.map(({ key }) => [key, null]));
    const rows = result.rows.map((row) => {
      const mappedRow: UnknownRow = { ...emptyRow };
      for (const { name, key } of columns) mappedRow[key] = row[name];
      return mappedRow;
    });
    return { ...result, rows };
  }
}
