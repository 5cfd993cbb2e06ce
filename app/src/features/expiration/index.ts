export { ExpirationField } from './expiration-field';
export { expirationInput, expirationSchema, toExpiry } from './expiration-input';
