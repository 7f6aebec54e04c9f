import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { format } from 'prettier';
import { expect, test } from 'vitest';
import { classifications, type Classification } from '../../shared/database/classification';
import { rowsOf, startWorld, type TestWorld } from '../../testing';

const PRIVACY_PAGE = fileURLToPath(new URL('../../../../docs/privacy.md', import.meta.url));

async function unclassifiedIn(world: TestWorld) {
  const classified = classifications.flatMap(({ table, columns }) =>
    Object.keys(columns).map((name) => `${getTableName(table)}.${toSnakeCase(name)}`),
  );
  const stored = await rowsOf(
    world,
    `select table_name || '.' || column_name as name from information_schema.columns
     where table_schema not in ('pg_catalog', 'information_schema', 'drizzle') order by 1`,
  );
  return stored.map(({ name }) => name).filter((name) => !classified.includes(name));
}

test('every stored column is classed, and a new table or column would be noticed', async () => {
  const world = await startWorld();
  expect(await unclassifiedIn(world)).toEqual([]);
  await rowsOf(world, 'create table diaries (entry text)');
  await rowsOf(world, 'alter table users add nickname text');
  expect(await unclassifiedIn(world)).toEqual(['diaries.entry', 'users.nickname']);
});

const columnsWhere = (isWrong: (rule: Classification, name: string, column: any) => unknown) =>
  classifications.flatMap((rule) =>
    Object.entries(getTableColumns(rule.table))
      .filter(([name, column]) => isWrong(rule, name, column))
      .map(([name]) => `${getTableName(rule.table)}.${name}`),
  );

const strippedBy = ({ columns, deletes }: Classification, name: string) =>
  columns[name] === 'keep' ? [] : columns[name].filter((tie) => !deletes.includes(tie));

test('a column that is erased from a kept row has an empty value to take', () => {
  expect(
    columnsWhere(
      (rule, name, column) =>
        strippedBy(rule, name).length && column.notNull && column.default === undefined,
    ),
  ).toEqual([]);
});

test('no hash is downloaded', () => {
  expect(
    columnsWhere(
      ({ ties, download }, name) =>
        /hash|sessionId/i.test(name) &&
        Object.keys(ties).length &&
        !download?.skipColumns?.includes(name),
    ),
  ).toEqual([]);
});

function describeTable(rule: Classification) {
  const { table, holds, lasts, deletes } = rule;
  const byFate = new Map<string, string[]>();
  for (const [name, ties] of Object.entries(rule.columns)) {
    const stripped = strippedBy(rule, name);
    if (ties !== 'keep' && !stripped.length) continue;
    const fate = stripped.length ? `Erased (${stripped.join(', ')})` : 'Kept';
    byFate.set(fate, [...(byFate.get(fate) ?? []), `\`${toSnakeCase(name)}\``]);
  }
  const effects = [...byFate].map(([fate, names]) => `**${fate}:** ${names.join(', ')}`).sort();
  if (deletes.length) effects.unshift(`**Row deleted (${deletes.join(', ')})**`);
  return `- \`${getTableName(table)}\`: ${holds}. _${lasts}._\n${effects.map((effect) => `  - ${effect}\n`).join('')}`;
}

test('the privacy page lists every field as it is classed (vitest -u rewrites it)', async () => {
  const [prose] = readFileSync(PRIVACY_PAGE, 'utf8').split(/(?<=<!-- generated.*-->\n)/);
  const tables = classifications.map(describeTable).sort().join('');
  await expect(await format(`${prose}\n${tables}`, { parser: 'markdown' })).toMatchFileSnapshot(
    PRIVACY_PAGE,
  );
});
