import { subscribe } from 'valtio/vanilla';
import { askForName } from '../../src';
import { under } from '../support/runs';

const EVERYTHING = under('');

/** The tree and a few open keys, as screens hold them. The judge sees each state that they get. */
export async function openScreens(world) {
  const { random, standIn, api, history, judge, namespace, store, note } = world;
  const listing = api.store.listing(namespace);
  const names = [...new Set([...world.favourites, 'a:new'])].filter(() => random.chance(0.6));
  const loadAll = () => listing.loadAll(EVERYTHING, undefined);

  // On a server that sends no `expiration` header, browsing is how the app learns of that.
  const hasTree = !standIn.switches.expirationHeader || random.chance(0.6);
  const judgeTree = () => judge.listing(store, listing.state);
  subscribe(listing.state, judgeTree);
  api.store.holdListing(namespace);
  if (hasTree) await loadAll();

  const keys = names.map((name) => {
    const open = api.store.openKey(namespace, name);
    const judgeKey = (options = {}) => judge.openKey(history.key(store, name), open.state, options);
    subscribe(open.state, () => judgeKey());
    api.store.holdKey(namespace, name);
    return { name, open, judgeKey };
  });

  async function refreshTree() {
    note('the tree is refreshed');
    await listing.refresh(EVERYTHING);
    await loadAll();
  }

  return {
    /** The user looks at what is there, and may ask for it afresh. */
    glance() {
      listing.catchUp(api.serverNow());
      judgeTree();
      for (const { name, open, judgeKey } of keys) {
        judgeKey();
        if (!random.chance(0.3)) continue;
        note(`${name} is reloaded`);
        void open.reload({ byItself: random.chance(0.3) });
      }
      if (hasTree && random.chance(0.25)) refreshTree().catch(() => {});
      if (hasTree && random.chance(0.2))
        askForName(api, namespace, random.pick(world.favourites)).catch(() => {});
    },

    /** Nothing is pending any more, so one tap must give the very truth. */
    async reloadAll({ hadFaults }) {
      for (const { judgeKey } of keys) judgeKey({ mayBeMarked: hadFaults });
      await refreshTree();
      await Promise.all(keys.map(({ open }) => open.reload()));
      judge.listing(store, listing.state, { isSettled: true });
      for (const { judgeKey } of keys) judgeKey({ isSettled: true });
    },
  };
}
