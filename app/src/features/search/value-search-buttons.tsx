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
        {run.error && <Notice tone="warning">{run.error.message}</Notice>}
        <ProgressBar label="Values searched" value={run.searched / run.planned} />
        <Button label="Stop" compact onPress={search.stop} />
      </>
    );
  }

  return (
    <>
      {run.error && run.error.kind !== 'offline' && (
        <Notice tone="danger">{run.error.message}</Notice>
      )}
      {run.searched < run.planned ? (
        <Button label="Resume" compact disabled={!online} onPress={search.resume} />
      ) : (
        (run.total > run.planned || run.unread > 0) && (
          <Button label="Search again" compact onPress={() => search.putAside()} />
        )
      )}
    </>
  );
}
