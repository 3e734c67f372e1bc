import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';

const WINDOW_MS = 10 * 60_000;
const MAX_REQUESTS_PER_WINDOW = 10;

/**
 * Each trusted proxy appends the address of its peer to X-Forwarded-For, so the client is
 * `trustedProxyCount` hops before the socket's peer. Earlier hops are supplied by the client.
 */
export function getClientAddress(
  socketAddress: string,
  forwardedFor: string | undefined,
  trustedProxyCount: number,
): string {
  const hops = [...(forwardedFor?.split(',') ?? []), socketAddress];
  return hops.at(-1 - trustedProxyCount)?.trim() || socketAddress;
}

export function createRateLimiter(trustedProxyCount: number): MiddlewareHandler {
  return rateLimiter({
    windowMs: WINDOW_MS,
    limit: MAX_REQUESTS_PER_WINDOW,
    // Not 429: the app fails a message on any 4xx, and retries it on 5xx.
    statusCode: 503,
    message: { error: 'rate_limited' },
    keyGenerator: (context) =>
      getClientAddress(
        getConnInfo(context).remote.address ?? '',
        context.req.header('X-Forwarded-For'),
        trustedProxyCount,
      ),
  });
}
