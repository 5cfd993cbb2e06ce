import type { KeyGroup, Namespace, SearchHit } from '@cloud-kv/core';
import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { push } from '../../navigation';
import { searchSelection } from '../../state/key-selection';
import { formatCount, List, Section } from '../../ui';
import { useServerNow } from '../freshness';
import { KeyRow, useRowLimit, useRowMenu, useRowValues } from '../keys';
import { namespaceLabel } from '../labels';
import type { Criteria } from './criteria';

type HitRow = { namespace: Namespace } & ({ hit: SearchHit } | { count: number });

const rowKey = (row: HitRow) => row.namespace.id + ('hit' in row ? ` ${row.hit.name}` : '');

const nameOf = (row: HitRow) => ('hit' in row ? row.hit.name : null);

const openHit = (namespaceId: string, name: string) => push('KeyDetail', { namespaceId, name });

export function HitList({ found, criteria }: { found: readonly KeyGroup[]; criteria: Criteria }) {
  const now = useServerNow();
  const { selected } = useSnapshot(searchSelection.state);
  const { limit, showMore } = useRowLimit(criteria);
  const rows = useMemo(
    () => firstRows(found, limit, criteria.everywhere),
    [found, limit, criteria],
  );
  // Hits in several namespaces would take a request for each, and a search of values has excerpts.
  const showsValues = found.length === 1 && criteria.target === 'names';
  const values = useRowValues(found[0]!.namespace, rows, nameOf, showsValues);
  const { openMenu, menu } = useRowMenu(searchSelection);

  function renderRow({ item: row }: { item: HitRow }) {
    const namespaceId = row.namespace.id;
    if ('count' in row) {
      return <Section title={namespaceLabel(row.namespace, formatCount(row.count))} />;
    }
    const here = selected?.namespaceId === namespaceId;
    return (
      <KeyRow
        {...values.sightOf(row.hit.name)}
        namespace={row.namespace}
        entry={row.hit}
        sought={criteria.text}
        now={now}
        checked={selected ? here && selected.keys.has(row.hit.name) : undefined}
        // Every action works on one namespace.
        disabled={!here && Boolean(selected?.keys.size)}
        selection={searchSelection}
        onOpen={openHit}
        onMenu={openMenu}
      />
    );
  }

  return (
    <>
      <List
        {...values.listProps}
        subject={criteria}
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        getItemType={(row) => ('hit' in row ? 'hit' : 'namespace')}
        onEndReached={rows.length >= limit ? showMore : undefined}
        onEndReachedThreshold={3}
        keyboardDismissMode="on-drag"
      />
      {values.status}
      {menu}
    </>
  );
}

function firstRows(found: readonly KeyGroup[], limit: number, withHeadings: boolean): HitRow[] {
  const rows: HitRow[] = [];
  for (const { namespace, keys } of found) {
    const shown = keys.slice(0, Math.max(0, limit - rows.length));
    if (withHeadings && shown.length > 0) rows.push({ namespace, count: keys.length });
    for (const hit of shown) rows.push({ namespace, hit });
  }
  return rows;
}
