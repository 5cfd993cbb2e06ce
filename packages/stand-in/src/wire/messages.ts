import { encode } from './bytes';

/** Header names are lower-case. `target` is the path and query as sent. */
export type Request = {
  method: string;
  target: string;
  headers: Record<string, string | undefined>;
  body: Uint8Array;
};

export type Reply = { status: number; headers: Record<string, string>; body: Uint8Array };

/** A reply on its way out. `read` gives `null` at the end, and rejects if the connection breaks. */
export type StreamedReply = Omit<Reply, 'body'> & { read: () => Promise<Uint8Array | null> };

/** Rejects where a real server's connection would be lost. */
export type Handler = (request: Request) => Promise<StreamedReply>;

export const textReply = (status: number, type: string, text: string): Reply => ({
  status,
  headers: { 'content-type': `${type}; charset=utf-8` },
  body: encode(text),
});

export const jsonReply = (status: number, body: unknown) =>
  textReply(status, 'application/json', JSON.stringify(body));

export const withHeaders = (reply: Reply, headers: Record<string, string>): Reply => ({
  ...reply,
  headers: { ...reply.headers, ...headers },
});
