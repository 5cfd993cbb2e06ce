import { ALL_KEYS } from '@cloud-kv/core';
import { createStandIn } from '@cloud-kv/stand-in';
import { act, render, renderHook, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Dimensions } from 'react-native';
import { importFile } from '.';
import { App } from '../../app';
import { platformFetch } from '../../platform/fetch';
import { currentSession, findNamespace } from '../../state/session';
import { useReview } from '../plan';

jest.mock('../../platform/fetch', () => ({ platformFetch: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const patience = { timeout: 20_000 };
const find = (name) => screen.findByRole('button', { name }, patience);
const press = async (name) => userEvent.press(await find(name));
const copiesOnDisk = () => new Directory(Paths.cache, 'transfers').list().length;

test('a picked file outlasts a cancelled preview, and goes with the summary', async () => {
  const standIn = createStandIn();
  const store = standIn.main.addNamespace('LINKS');
  platformFetch.mockImplementation(standIn.fetch);
  await currentSession().signInWithToken({ token: standIn.tokens.readWrite });
  const namespace = findNamespace(store.id);
  const review = (await renderHook(useReview)).result.current;
  await act(async () => Dimensions.set({ window: { width: 390, height: 844 } }));
  await render(<App />);
  await waitFor(() => expect(standIn.requests('list-namespaces')).toHaveLength(2), patience);
  await find('LINKS');

  const copy = new File(Paths.cache, 'copy');
  copy.writeSync('Short link;Target\r\n/a;/b\r\n');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'links.csv' }] });
  await act(() => importFile(review, { namespace, scope: ALL_KEYS }));
  await find('Target: Value');
  await userEvent.type(screen.getByLabelText('Key prefix'), 'go:');
  await press('Review');
  await find(/^Confirm: import 1 key in /);
  await press('Cancel');

  await press('Review');
  await press(/^Confirm: import 1 key in /);
  await screen.findByRole('heading', { name: 'Done' }, patience);
  expect([store.names(), copiesOnDisk()]).toEqual([['go:/a'], 1]);
  await press('Close');
  await waitFor(() => expect(copiesOnDisk()).toBe(0));
  await act(() => currentSession().signOut(currentSession().state.identities[0].id));
});
