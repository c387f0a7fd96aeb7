import { open } from 'node:fs/promises';
import pg from 'pg';
import { ROWS_PER_PAGE } from './archive';

const { escapeIdentifier } = pg;

export async function listTables(client: pg.ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(`
    select tablename::text as name from pg_tables
    where schemaname = current_schema() and tablename <> 'migrations' order by 1`);
  return rows.map(({ name }) => name);
}

/** Writes a table page by page, and gives its number of rows. */
export async function dumpTable(
  client: pg.ClientBase,
  table: string,
  path: string,
): Promise<number> {
  // A line break in JSON text can only be spacing.
  await client.query(`declare dump no scroll cursor for
    select replace(replace(to_json(t.*)::text, chr(10), ' '), chr(13), ' ') as line
    from ${escapeIdentifier(table)} t`);
  const file = await open(path, 'wx');
  try {
    for (let count = 0; ;) {
      const { rows } = await client.query<{ line: string }>(`fetch ${ROWS_PER_PAGE} from dump`);
      await file.appendFile(rows.map(({ line }) => `${line}\n`).join(''));
      count += rows.length;
      if (rows.length === ROWS_PER_PAGE) continue;
      await client.query('close dump');
      return count;
    }
  } finally {
    await file.close();
  }
}

/** Replaces a table's rows with those of a dump, and gives their number. */
export async function loadTable(
  client: pg.ClientBase,
  table: string,
  path: string,
): Promise<number> {
  const name = escapeIdentifier(table);
  let page: string[] = [];
  let count = 0;
  async function flush(): Promise<void> {
    const insert = `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`;
    count += (await client.query(insert, [`[${page.join(',')}]`])).rowCount ?? 0;
    page = [];
  }

  // Its triggers have had their effect already, and that is in the dump too.
  await client.query(`truncate ${name}; alter table ${name} disable trigger user`);
  for await (const line of (await open(path)).readLines()) {
    if (page.push(line) === ROWS_PER_PAGE) await flush();
  }
  await flush();
  await client.query(`alter table ${name} enable trigger user; analyze ${name}`);
  return count;
}

/** Lets tables load in any order. Adding the keys back checks every row. */
export async function withoutForeignKeys(
  client: pg.ClientBase,
  work: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await client.query<{ remove: string; add: string }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`);
  for (const { remove } of keys) await client.query(remove);
  await work();
  for (const { add } of keys) await client.query(add);
}
