export { ExpirationField } from './expiration-field';
export {
  EXPIRY_LABELS,
  expirationInput,
  expirationSchema,
  toExpiry,
  type ExpirationInput,
} from './expiration-input';
