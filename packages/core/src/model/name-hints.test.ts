import { expect, test } from 'vitest';
import { guessEnvironment, suggestsSecret } from './name-hints';

test.each([
  ['flags-worker-production-FLAGS', 'production'],
  ['PROD_CONFIG', 'production'],
  ['shopProd2', 'production'],
  ['dev-portal-production-USERS', 'production'],
  ['prod_link_preview', 'production'],
  ['CONFIG_STAGING', 'staging'],
  ['api-pre-prod-CACHE', 'staging'],
  ['nonprod', 'staging'],
  ['flags-worker-production-FLAGS_preview', 'development'],
  ['my app (dev)', 'development'],
  ['PRODUCTS', null],
  ['DEVICES', null],
  ['AB_TEST', null],
  ['delivery', null],
])('the title %s suggests %s', (title, environment) => {
  expect(guessEnvironment(title)).toBe(environment);
});

test.each([
  'STRIPE_SECRET',
  'oauth:refreshToken',
  'accesstoken:42',
  'db/password',
  'openaiAPIKey',
  'apikey:7',
  'SENDGRID_KEY',
  'STRIPE_KEY_LIVE',
  'OPENAI_KEY_V2',
  'R2_KEY',
  'DB_PASS',
  'oauth-github',
  'session:9f2c',
  'slack-webhook-url',
])('%s suggests a secret', (name) => expect(suggestsSecret(name)).toBe(true));

test.each(['maintenance-mode', 'author:7', 'keyboard-layout', 'tokenizer', 'key', 'key:1', '鍵'])(
  '%s suggests none',
  (name) => expect(suggestsSecret(name)).toBe(false),
);
