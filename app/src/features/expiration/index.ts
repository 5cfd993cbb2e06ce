export { ExpirationField } from './expiration-field';
export {
  expirationInput,
  expirationSchema,
  toExpiry,
  type ExpirationInput,
} from './expiration-input';
