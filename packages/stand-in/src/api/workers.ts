// The calls that tell what binds a namespace. As at Cloudflare, they also give away plain variables.

import type { Bindings } from '../store/account';
import type { AccountCall } from './call';
import { ApiError, success } from './envelope';
import { numberedPage } from './numbered-page';

/** The value of a variable that every Worker and project has, and that no client should keep. */
export const PLAIN_VARIABLE = 'plain-variable-7f3a9c';

export const listWorkers = ({ account }: AccountCall) =>
  success([...account.workers.keys()].map((id) => ({ id, handlers: ['fetch'] })));

export function getWorkerSettings({ account }: AccountCall, name: string) {
  const bound = account.workers.get(name);
  if (!bound) throw new ApiError(404, 10007, 'This Worker does not exist on your account.');
  const namespaces = Object.entries(bound).map(([name, { id }]) => ({
    type: 'kv_namespace',
    name,
    namespace_id: id,
  }));
  return success({
    compatibility_date: '2026-09-01',
    bindings: [
      { type: 'plain_text', name: 'UPSTREAM_KEY', text: PLAIN_VARIABLE },
      // It has a `namespace_id` too, of another kind of namespace.
      { type: 'durable_object_namespace', name: 'ROOMS', namespace_id: account.id },
      ...namespaces,
    ],
  });
}

const deploymentConfig = (bound: Bindings | undefined) => ({
  env_vars: { UPSTREAM_KEY: { type: 'plain_text', value: PLAIN_VARIABLE } },
  kv_namespaces:
    bound &&
    Object.fromEntries(Object.entries(bound).map(([name, { id }]) => [name, { namespace_id: id }])),
});

export function listPagesProjects({ account, query }: AccountCall) {
  const projects = [...account.pagesProjects].map(([name, { production, preview }]) => ({
    name,
    deployment_configs: {
      production: deploymentConfig(production),
      preview: deploymentConfig(preview),
    },
  }));
  return numberedPage(projects, query, [1, 10]);
}
