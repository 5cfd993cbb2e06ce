import { expect, test } from 'vitest';
import { branchStack, browsingPart, reusing, stepStack, treePane } from './stack';

const mounted = (routes) => routes.map((route, index) => ({ ...route, key: `screen-${index}` }));

test('moving to a sibling branch keeps the screens above it mounted', () => {
  const current = mounted(branchStack('ns', ['user', '42']));
  const keys = reusing(current, branchStack('ns', ['user', '7'])).map((route) => route.key);
  expect(keys).toEqual(['screen-0', 'screen-1', 'screen-2', undefined]);
});

test('the same branch of another namespace shares only the Sidebar', () => {
  const current = mounted(branchStack('staging', ['user']));
  const keys = reusing(current, branchStack('production', ['user'])).map((route) => route.key);
  expect(keys).toEqual(['screen-0', undefined, undefined]);
});

test('a chain of branches is one step, there and back', () => {
  const [sidebar, root, , , host] = branchStack('ns', ['https', '', 'shop']);
  expect(stepStack([sidebar, root], 'ns', ['https', '', 'shop'])).toEqual([sidebar, root, host]);
  expect(stepStack([sidebar, root, host], 'ns', ['https'])).toEqual(branchStack('ns', ['https']));
});

test('the panes follow the tree whatever is open above it', () => {
  const tree = branchStack('ns', ['']);
  expect(browsingPart([...tree, { name: 'KeyDetail' }, { name: 'KeyEditor' }])).toEqual(tree);
  expect(browsingPart([{ name: 'Welcome' }])).toEqual([]);
});

test("a key of another namespace is shown beside that namespace's tree", () => {
  const search = [...branchStack('staging', ['a']), { name: 'Search' }];
  const key = (namespaceId) => ({
    name: 'KeyDetail',
    params: { namespaceId, name: 'user/7:name' },
  });
  expect(treePane([...search, key('production'), { name: 'KeyEditor' }])).toEqual({
    namespaceId: 'production',
    segments: ['user', '7'],
    selectedKey: 'user/7:name',
    closes: key('production'),
  });
  expect(treePane([...search, key('staging')])).toMatchObject({
    namespaceId: 'staging',
    segments: ['a'],
  });
  expect(treePane([{ name: 'Sidebar' }, { name: 'Search' }])).toBeNull();
});
