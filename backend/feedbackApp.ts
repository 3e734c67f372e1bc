import { randomUUID } from 'node:crypto';

import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { timeout } from 'hono/timeout';
import type { NodemailerError } from 'nodemailer';
import { z } from 'zod';

import { feedbackRequestSchema, MESSAGE_ID_HEADER } from '@/logic/feedback/schema';

import type { BackendConfig } from './config';
import { RESPONSE_TIMEOUT_MS } from './httpServer';
import { createFeedbackMailer } from './mailer';
import { createRateLimiter } from './rateLimit';

/** Fits the longest message at 12 bytes per code point, its size as two JSON `\u` escapes. */
const MAX_BODY_BYTES = 32 * 1024;

function rejectFields(context: Context, fields: string[]): Response {
  return context.json({ error: 'invalid_request', fields: [...new Set(fields)] }, 400);
}

/** Omits the error's message, because an SMTP server's reply can quote the mail. */
function describeError({ name, code, responseCode }: NodemailerError): string {
  return [code ?? name, responseCode].filter(Boolean).join(' ');
}

export function createFeedbackApp(config: BackendConfig): Hono {
  const sendFeedbackMail = createFeedbackMailer(config);
  const app = new Hono();

  app.get('/health', (context) => context.json({ status: 'ok' }));

  app.post(
    '/feedback',
    timeout(RESPONSE_TIMEOUT_MS, new HTTPException(503)),
    createRateLimiter(config.trustedProxyCount),
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: (context) => context.json({ error: 'body_too_large' }, 413),
    }),
    async (context) => {
      const messageId = z
        .guid()
        .default(randomUUID)
        .safeParse(context.req.header(MESSAGE_ID_HEADER));
      if (!messageId.success) return rejectFields(context, [MESSAGE_ID_HEADER]);

      const body: unknown = await context.req.json().catch(() => undefined);
      const request = feedbackRequestSchema.safeParse(body);
      if (!request.success) {
        const fields = request.error.issues.map((issue) => issue.path.join('.') || 'body');
        return rejectFields(context, fields);
      }

      await sendFeedbackMail(request.data, messageId.data);
      return context.body(null, 204);
    },
  );

  app.onError((error, context) => {
    console.error(`Feedback delivery failed: ${describeError(error)}`);
    return context.json({ error: 'delivery_failed' }, 503);
  });

  return app;
}
