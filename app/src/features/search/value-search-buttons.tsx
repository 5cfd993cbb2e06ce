import { Button, formatQuantity, Notice, ProgressBar } from '../../ui';
import type { ValueSearch } from './use-value-search';

type Props = { search: ValueSearch; count: number; ready: boolean; online: boolean };

export function ValueSearchButtons({ search, count, ready, online }: Props) {
  const { run } = search;
  const label = `Search ${formatQuantity(count, 'value')}`;
  if (!run)
    return (
      <Button label={label} variant="primary" disabled={!ready || !online} onPress={search.start} />
    );

  if (run.running) {
    return (
      <>
        <ProgressBar label="Values searched" value={run.results.searched / run.planned} />
        <Button label="Stop" compact onPress={search.stop} />
      </>
    );
  }

  return (
    <>
      {run.error && <Notice tone="danger">{run.error.message}</Notice>}
      {run.results.searched < run.planned ? (
        <Button label="Resume" compact disabled={!online} onPress={search.resume} />
      ) : (
        (count > run.planned || run.results.unread > 0) && (
          <Button label="Search again" compact onPress={search.reset} />
        )
      )}
    </>
  );
}
