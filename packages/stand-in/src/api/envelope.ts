import type { Switches } from '../switches';
import { jsonReply, textReply } from '../wire/messages';

/** Ends a call with an error envelope. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: number,
    message: string,
    readonly result: unknown = null,
  ) {
    super(message);
  }
}

export const failure = ({ status, code, message, result }: ApiError) =>
  jsonReply(status, { success: false, errors: [{ code, message }], messages: [], result });

/** Takes the result as JSON text, so that stored metadata goes out as it came in. */
export function rawSuccess(result: string, info?: object) {
  const rest = info ? `,"result_info":${JSON.stringify(info)}` : '';
  const body = `{"success":true,"errors":[],"messages":[],"result":${result}${rest}}`;
  return textReply(200, 'application/json', body);
}

export const success = (result: unknown, info?: object) => rawSuccess(JSON.stringify(result), info);

export const emptySuccess = ({ emptyResult }: Switches) =>
  success(emptyResult === 'null' ? null : {});

export const refused = ({ refusalStatus }: Switches) =>
  new ApiError(refusalStatus, 10000, 'Authentication error');
export const malformed = (message: string) => new ApiError(400, 10012, message);
export const invalid = (message: string) => new ApiError(400, 10001, message);
export const noRoute = () => new ApiError(404, 7003, 'No route for that URI');
export const throttled = () =>
  new ApiError(429, 971, 'Please wait and consider throttling your request speed');
export const quotaSpent = (result?: unknown) =>
  new ApiError(429, 10048, 'your account has reached the free usage limit for today', result);
