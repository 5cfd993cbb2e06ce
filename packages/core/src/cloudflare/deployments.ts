// What binds a namespace. These replies also hold plain-text variables, so each call returns the
// KV bindings and nothing else.

import { z } from 'zod';
import type { Send } from './api';
import { readAllPages } from './directory';
import { pagesProjectsPath, workerSettingsPath, workersPath } from './paths';
import { parseResult } from './reply';

export type Binding = {
  namespaceId: string;
  /** What the code calls the namespace. */
  name: string;
  /** The name of the Worker or the Pages project. */
  owner: string;
  kind: 'worker' | 'pages-production' | 'pages-preview';
};

const PROJECTS_PER_PAGE = 10;

const workersSchema = z.array(z.object({ id: z.string() }));
const settingsSchema = z.object({
  bindings: z.nullish(z.array(z.looseObject({ type: z.string() }))),
});
const kvBindingSchema = z.object({ name: z.string(), namespace_id: z.string() });
const environmentSchema = z.nullish(
  z.object({
    kv_namespaces: z.nullish(z.record(z.string(), z.object({ namespace_id: z.string() }))),
  }),
);
const projectSchema = z.object({
  name: z.string(),
  deployment_configs: z.object({ production: environmentSchema, preview: environmentSchema }),
});

export async function listWorkers(send: Send, accountId: string): Promise<string[]> {
  const { result } = await send({ method: 'GET', path: workersPath(accountId), extra: 'workers' });
  return parseResult(workersSchema, result).map(({ id }) => id);
}

export async function workerBindings(
  send: Send,
  accountId: string,
  owner: string,
): Promise<Binding[]> {
  const path = workerSettingsPath(accountId, owner);
  const { result } = await send({ method: 'GET', path, extra: 'workers' });
  return (parseResult(settingsSchema, result).bindings ?? [])
    .filter(({ type }) => type === 'kv_namespace')
    .map((binding) => parseResult(kvBindingSchema, binding))
    .map(({ name, namespace_id }) => ({ namespaceId: namespace_id, name, owner, kind: 'worker' }));
}

function projectBindings(item: unknown): { id: string; bindings: Binding[] } {
  const { name: owner, deployment_configs } = parseResult(projectSchema, item);
  const bindings = (['production', 'preview'] as const).flatMap((environment) =>
    Object.entries(deployment_configs[environment]?.kv_namespaces ?? {}).map(
      ([name, { namespace_id }]): Binding => ({
        namespaceId: namespace_id,
        name,
        owner,
        kind: `pages-${environment}`,
      }),
    ),
  );
  return { id: owner, bindings };
}

/** Those of every project. */
export async function pagesBindings(send: Send, accountId: string): Promise<Binding[]> {
  const projects = await readAllPages(
    (request) => send({ ...request, extra: 'pages' }),
    pagesProjectsPath(accountId),
    PROJECTS_PER_PAGE,
    projectBindings,
  );
  return projects.flatMap(({ bindings }) => bindings);
}
