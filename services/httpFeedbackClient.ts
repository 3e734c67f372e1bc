import { DELIVERY_TIMEOUT_MS } from '@/logic/feedback/limits';
import { MESSAGE_ID_HEADER } from '@/logic/feedback/schema';
import type { FeedbackDeliveryResult, FeedbackRequest } from '@/logic/feedback/types';

import type { FeedbackClient } from './types';

function classifyStatus(status: number): FeedbackDeliveryResult {
  if (status >= 200 && status < 300) return 'accepted';
  if (status >= 400 && status < 500) return 'rejected';
  return 'serverError';
}

/** `endpointUrl` is the full URL, ending in /feedback. */
export function createHttpFeedbackClient(endpointUrl: string): FeedbackClient {
  return {
    async sendMessage({ id, category, body, replyTo, diagnostics }) {
      const request: FeedbackRequest = { category, message: body, replyTo, diagnostics };
      const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
      try {
        const response = await fetch(endpointUrl, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json', [MESSAGE_ID_HEADER]: id },
          body: JSON.stringify(request),
          // A redirect, such as a Wi-Fi login page's, could end in a 200 that delivered nothing.
          redirect: 'error',
          signal,
        });
        return classifyStatus(response.status);
      } catch {
        // expo/fetch throws the same error type for an abort and for a network failure.
        return signal.aborted ? 'timeout' : 'networkError';
      }
    },
  };
}
