// KV's two datasets in the GraphQL Analytics API. Its days are UTC's.

import { z } from 'zod';
import type { Send } from './api';
import { GRAPHQL_PATH } from './paths';
import { parseResult } from './reply';

/** The most that a dataset gives. Each is ordered so that the rows past it matter least. */
const MAX_ROWS = 10_000;

const dayOf = z.iso.date().transform(Date.parse);
// The ID may be spelled as a UUID here.
const idOf = z.string().transform((id) => id.replaceAll('-', ''));
const count = z.number().nonnegative();

const operationRows = <Dimensions extends z.ZodRawShape>(dimensions: Dimensions) =>
  z.array(
    z.object({
      sum: z.object({ requests: count }),
      dimensions: z.object({ actionType: z.string(), ...dimensions }),
    }),
  );

const storageRows = <Dimensions extends z.ZodRawShape>(dimensions: Dimensions) =>
  z.array(
    z.object({
      max: z.object({ keyCount: count, byteCount: count }),
      dimensions: z.object({ date: dayOf, ...dimensions }),
    }),
  );

const operations = (filter: string, by: string) =>
  `kvOperationsAdaptiveGroups(limit: ${MAX_ROWS}, filter: { ${filter} }, orderBy: [sum_requests_DESC]) { sum { requests } dimensions { ${by} actionType } }`;

const storage = (filter: string, by: string) =>
  `kvStorageAdaptiveGroups(limit: ${MAX_ROWS}, filter: { ${filter} }, orderBy: [date_DESC]) { max { keyCount byteCount } dimensions { ${by} } }`;

const query = (variables: string, datasets: string) =>
  `query ($accountTag: string!, $first: Date!, $last: Date!, ${variables}) { viewer { accounts(filter: { accountTag: $accountTag }) { ${datasets} } } }`;

const PERIOD = 'date_geq: $first, date_leq: $last';
const IN_NAMESPACE = `${PERIOD}, namespaceId: $namespaceId`;

// A row for each namespace, day and operation would pass the limit in an account of 81 namespaces.
const ACCOUNT_QUERY = query(
  '$recent: Date!',
  `daily: ${operations(PERIOD, 'date')}
  totals: ${operations(PERIOD, 'namespaceId')}
  sizes: ${storage('date_geq: $recent, date_leq: $last', 'date namespaceId')}`,
);
const accountSchema = z.object({
  daily: operationRows({ date: dayOf }),
  totals: operationRows({ namespaceId: idOf }),
  sizes: storageRows({ namespaceId: idOf }),
});

const NAMESPACE_QUERY = query(
  '$namespaceId: string!',
  `daily: ${operations(IN_NAMESPACE, 'date')} sizes: ${storage(IN_NAMESPACE, 'date')}`,
);
const namespaceSchema = z.object({ daily: operationRows({ date: dayOf }), sizes: storageRows({}) });

export type AccountRows = z.infer<typeof accountSchema>;
export type NamespaceRows = z.infer<typeof namespaceSchema>;

/** The starts of days, in milliseconds. An account's sizes are asked for from `recent` on. */
export type Period = { first: number; recent: number; last: number };

const dateOf = (time: number) => new Date(time).toISOString().slice(0, 10);

async function ask<Rows>(send: Send, query: string, variables: object, schema: z.ZodType<Rows>) {
  const body = JSON.stringify({ query, variables });
  const { result } = await send({ method: 'POST', path: GRAPHQL_PATH, body, extra: 'analytics' });
  const viewer = z.object({ viewer: z.object({ accounts: z.tuple([schema]) }) });
  return parseResult(viewer, result).viewer.accounts[0];
}

export const queryAccount = (send: Send, accountTag: string, { first, recent, last }: Period) =>
  ask(
    send,
    ACCOUNT_QUERY,
    { accountTag, first: dateOf(first), last: dateOf(last), recent: dateOf(recent) },
    accountSchema,
  );

export const queryNamespace = (
  send: Send,
  accountTag: string,
  namespaceId: string,
  { first, last }: Period,
) =>
  ask(
    send,
    NAMESPACE_QUERY,
    { accountTag, first: dateOf(first), last: dateOf(last), namespaceId },
    namespaceSchema,
  );
