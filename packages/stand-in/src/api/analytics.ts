// The two KV datasets of the GraphQL Analytics API. Its replies have no envelope.

import { parse, valueFromASTUntyped, type ValueNode } from '@0no-co/graphql.web';
import { mayUse } from '../store/credential';
import { DAY_MS, type UsageDay } from '../store/usage';
import { jsonReply } from '../wire/messages';
import { fieldsOf, jsonBody, type UserCall } from './call';

const MAX_ROWS = 10_000;
const HISTORY_MS = 31 * DAY_MS;
const ACTIONS = { read: 'reads', write: 'writes', delete: 'deletes', list: 'lists' } as const;

type Values = Record<string, string | number>;

type Dataset = {
  /** The field under which its metrics are selected, and how two of them become one. */
  aggregate: string;
  merge: (a: number, b: number) => number;
  metrics: string[];
  dimensions: string[];
  rowsOf: (day: UsageDay) => Values[];
};

const DATASETS: Partial<Record<string, Dataset>> = {
  kvOperationsAdaptiveGroups: {
    aggregate: 'sum',
    merge: (a, b) => a + b,
    metrics: ['requests'],
    dimensions: ['date', 'namespaceId', 'actionType'],
    rowsOf: (day) =>
      Object.entries(ACTIONS).flatMap(([actionType, operation]) =>
        day[operation] ? { actionType, requests: day[operation] } : [],
      ),
  },
  kvStorageAdaptiveGroups: {
    aggregate: 'max',
    merge: Math.max,
    metrics: ['keyCount', 'byteCount'],
    dimensions: ['date', 'namespaceId'],
    rowsOf: ({ size }) => (size ? [{ keyCount: size.keys, byteCount: size.bytes }] : []),
  },
};

class QueryError extends Error {
  constructor(
    message: string,
    readonly status = 200,
  ) {
    super(message);
  }
}

export const queryFailure = (message: string, status = 200) =>
  jsonReply(status, { data: null, errors: [{ message, path: null }] });

/** A field of a query, with its variables filled in. */
type Field = {
  name: string;
  alias: string;
  args: Partial<Record<string, unknown>>;
  fields: Field[];
};

/** The parser's own types for these need the `graphql` package. */
type Node = {
  kind: string;
  name: { value: string };
  alias?: { value: string };
  arguments?: { name: { value: string }; value: ValueNode }[];
  selectionSet?: { selections: Node[] };
};

function selectedBy(node: Node, variables: object): Field[] {
  return (node.selectionSet?.selections ?? []).map((selection) => {
    if (selection.kind !== 'Field') throw new QueryError('fragments are not served here');
    const args = (selection.arguments ?? []).map(({ name, value }): [string, unknown] => [
      name.value,
      valueFromASTUntyped(value, variables),
    ]);
    return {
      name: selection.name.value,
      alias: (selection.alias ?? selection.name).value,
      args: Object.fromEntries(args),
      fields: selectedBy(selection, variables),
    };
  });
}

function checkKnown(names: string[], known: string[]) {
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new QueryError(`unknown field "${unknown}"`);
}

const namesOf = (fields: Field[] = []) => fields.map(({ name }) => name);

function only(fields: Field[], name: string): Field {
  checkKnown(namesOf(fields), [name]);
  if (!fields[0]) throw new QueryError('object field must have selections');
  return fields[0];
}

const hyphenated = (id: string) => id.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

function chosenDays({ clock }: UserCall, days: UsageDay[], filter: Partial<Values>) {
  checkKnown(Object.keys(filter), ['date_geq', 'date_leq', 'namespaceId']);
  const { date_geq: first = '', date_leq: last = '9999', namespaceId } = filter;
  if (!(Date.parse(String(first)) >= clock.now() - HISTORY_MS)) {
    throw new QueryError(`cannot request data older than ${HISTORY_MS / 1000}s`);
  }
  const within = days.filter(({ date }) => date >= first && date <= last);
  return within.filter((day) => namespaceId === undefined || day.namespaceId === namespaceId);
}

/** Takes one order, such as `date_DESC` or `sum_requests_DESC`. */
function sortRows(rows: Values[], orderBy: unknown, selected: string[]) {
  const [, by = '', direction] = /^(?:sum_|max_)?(\w+)_(ASC|DESC)$/.exec(String(orderBy)) ?? [];
  if (!selected.includes(by)) throw new QueryError(`cannot order by ${String(orderBy)}`);
  rows.sort((a, b) => (a[by]! < b[by]! === (direction === 'ASC') ? -1 : 1));
}

function queryDataset(call: UserCall, days: UsageDay[], { name, args, fields }: Field) {
  const dataset = DATASETS[name];
  if (!dataset) throw new QueryError(`unknown field "${name}"`);
  checkKnown(namesOf(fields), [dataset.aggregate, 'dimensions']);
  const under = (part: string) => namesOf(fields.find((it) => it.name === part)?.fields);
  const [metrics, dimensions] = [under(dataset.aggregate), under('dimensions')];
  checkKnown(metrics, dataset.metrics);
  checkKnown(dimensions, dataset.dimensions);
  const limit = Number(args.limit);
  if (!(limit > 0 && limit <= MAX_ROWS)) {
    throw new QueryError(`limit must be positive number and not greater than ${MAX_ROWS}`);
  }

  const groups = new Map<string, Values>();
  for (const day of chosenDays(call, days, fieldsOf(args.filter) as Values)) {
    const { date, namespaceId: id } = day;
    const namespaceId = call.switches.analyticsIds === 'hyphenated' ? hyphenated(id) : id;
    for (const values of dataset.rowsOf(day)) {
      const row: Values = { ...values, date, namespaceId };
      const key = dimensions.map((dimension) => row[dimension]).join();
      for (const metric of metrics) {
        row[metric] = dataset.merge(Number(row[metric]), Number(groups.get(key)?.[metric] ?? 0));
      }
      groups.set(key, row);
    }
  }

  const rows = [...groups.values()];
  if (args.orderBy) sortRows(rows, args.orderBy, [...metrics, ...dimensions]);
  const pick = (row: Values, parts: Field[]): object =>
    Object.fromEntries(parts.map((it) => [it.alias, row[it.name] ?? pick(row, it.fields)]));
  return rows.slice(0, limit).map((row) => pick(row, fields));
}

function parseQuery(call: UserCall): Field[] {
  const { query, variables } = fieldsOf(jsonBody(call).json);
  try {
    const { definitions } = parse(String(query)) as { definitions: [Node] };
    return selectedBy(definitions[0], fieldsOf(variables));
  } catch (error) {
    throw new QueryError(`failed to parse query: ${String(error)}`);
  }
}

export function queryAnalytics(call: UserCall) {
  try {
    const { args, fields } = only(only(parseQuery(call), 'viewer').fields, 'accounts');
    const account = call.accounts.find(({ id }) => id === fieldsOf(args.filter).accountTag);
    if (!account || !mayUse(call.credential, account, 'analytics')) {
      throw new QueryError('not authorized for that account', call.switches.analyticsRefusalStatus);
    }
    const days = account.usage.days();
    const answer = Object.fromEntries(fields.map((it) => [it.alias, queryDataset(call, days, it)]));
    return jsonReply(200, { data: { viewer: { accounts: [answer] } }, errors: null });
  } catch (error) {
    if (error instanceof QueryError) return queryFailure(error.message, error.status);
    throw error;
  }
}
