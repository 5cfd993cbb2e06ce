import type { Form } from '../wire/form';
import { integerParameter } from './call';
import { success } from './envelope';

const DEFAULT_PER_PAGE = 20;

export function numberedPage(items: unknown[], query: Form, perPageRange: [number, number]) {
  const page = integerParameter(query, 'page', 1, [1, Infinity]);
  const usual = Math.min(DEFAULT_PER_PAGE, perPageRange[1]);
  const perPage = integerParameter(query, 'per_page', usual, perPageRange);
  const result = items.slice((page - 1) * perPage, page * perPage);
  const info = { page, per_page: perPage, count: result.length, total_count: items.length };
  return success(result, info);
}
