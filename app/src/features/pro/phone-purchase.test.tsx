import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import signedByGo from '../../../../server/token/testdata/licence.json';
import { platformFetch } from '../../platform/fetch';
import { licenceSecrets } from '../../platform/secrets';
import { restoreLicence } from '../../state/licence';
import { LicenceSection } from './licence-section';
import { PurchaseView } from './purchase-view';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('../../platform/fetch', () => ({ platformFetch: jest.fn() }));
jest.mock('../../platform/config', () => ({
  config: {
    scheme: 'cloudkv',
    apiBaseUrl: 'https://api.stand-in.invalid/client/v4',
    whyNoLicence: null,
    licence: {
      serverUrl: 'https://licence.test',
      publicKey: jest.requireActual('../../../../server/token/testdata/licence.json').publicKey,
    },
  },
}));

const CHECKOUT_URL = 'https://licence.test/checkout/A1';
const replies = new Map();

async function tapBuy() {
  await render(
    <>
      <PurchaseView onRestore={() => {}} />
      <LicenceSection />
    </>,
  );
  await screen.findByText('$19');
  await userEvent.press(screen.getByRole('button', { name: 'Buy' }));
}

beforeEach(async () => {
  replies.set('/price', { price: '$19' });
  replies.set('/licenses/checkout', { orderId: 'A1', checkoutUrl: CHECKOUT_URL });
  replies.set('/orders/A1', { state: 'pending' });
  platformFetch.mockImplementation(async (url) => ({
    status: 200,
    text: async () => JSON.stringify(replies.get(new URL(url).pathname)),
  }));
  await licenceSecrets.delete('licence');
  await licenceSecrets.delete('pending-order');
  await restoreLicence();
});

it('unlocks for a buyer who pays, then closes the browser before it redirects', async () => {
  openAuthSessionAsync.mockImplementation(async () => {
    replies.set('/orders/A1', { state: 'paid', token: signedByGo.token });
    return { type: 'cancel' };
  });

  await tapBuy();

  expect(await screen.findByText(signedByGo.code)).toBeOnTheScreen();
  expect(await licenceSecrets.get('licence')).toBe(signedByGo.token);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(CHECKOUT_URL, 'cloudkv://purchase', {
    preferEphemeralSession: true,
  });
});

it('takes nothing from the link that brings the buyer back', async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: `cloudkv://purchase?token=${signedByGo.token}`,
  });
  platformFetch.mockClear();

  await tapBuy();

  await waitFor(() =>
    expect(platformFetch).toHaveBeenCalledWith('https://licence.test/orders/A1', expect.anything()),
  );
  expect(screen.getByText('Waiting for your checkout')).toBeOnTheScreen();
  expect(await licenceSecrets.get('licence')).toBeNull();
});
