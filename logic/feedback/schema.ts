import { z } from 'zod';

import { countCodePoints } from '../text/codePoints';
import { removeControlCharacters } from '../text/controlCharacters';
import {
  MAX_DIAGNOSTIC_LENGTH,
  MAX_EMAIL_ADDRESS_LENGTH,
  MAX_MESSAGE_LENGTH,
  MIN_MESSAGE_LENGTH,
} from './limits';

export const FEEDBACK_CATEGORIES = ['question', 'bug'] as const;

/** The request header that carries the message id. */
export const MESSAGE_ID_HEADER = 'Idempotency-Key';

/** The error messages of the text fields; each is a translation key under `contact.errors`. */
export const FEEDBACK_FIELD_ERRORS = [
  'messageTooShort',
  'messageTooLong',
  'replyToInvalid',
] as const;

const categorySchema = z.enum(FEEDBACK_CATEGORIES);

const messageTextSchema = z
  .string()
  .overwrite(removeControlCharacters)
  .trim()
  .refine((text) => countCodePoints(text) >= MIN_MESSAGE_LENGTH, 'messageTooShort')
  .refine((text) => countCodePoints(text) <= MAX_MESSAGE_LENGTH, 'messageTooLong');

const replyToSchema = z
  .string()
  .trim()
  .pipe(z.email('replyToInvalid').max(MAX_EMAIL_ADDRESS_LENGTH, 'replyToInvalid'));

const diagnosticSchema = z
  .string()
  .max(MAX_DIAGNOSTIC_LENGTH)
  .regex(/^\P{Cc}*$/u);

const diagnosticsSchema = z.object({
  appVersion: diagnosticSchema,
  edition: diagnosticSchema,
  operatingSystem: diagnosticSchema,
});

/** The JSON body of `POST /feedback`. */
export const feedbackRequestSchema = z.object({
  category: categorySchema,
  message: messageTextSchema,
  replyTo: replyToSchema.nullish(),
  diagnostics: diagnosticsSchema.nullish(),
});

/** The Contact form: the request's rules, with a blank reply address read as none. */
export const feedbackFormSchema = feedbackRequestSchema
  .pick({ category: true, message: true })
  .extend({
    replyTo: z
      .string()
      .transform((address) => address.trim() || null)
      .pipe(replyToSchema.nullable()),
    includeDiagnostics: z.boolean(),
  });

/** A stored message. It omits the input limits, so that changing one hides no stored message. */
export const feedbackMessageSchema = z.object({
  id: z.string(),
  category: categorySchema,
  body: z.string(),
  replyTo: z.string().nullable(),
  diagnostics: diagnosticsSchema.nullable(),
  state: z.enum(['queued', 'sending', 'sent', 'failed']),
  /** The attempts that ended in a network error, a timeout or a server error. */
  attempts: z.int(),
  createdAt: z.iso.datetime(),
});
