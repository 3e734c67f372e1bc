import type { FeedbackDeliveryResult, FeedbackMessage } from '@/logic/feedback/types';
import type { FeedbackClient } from '@/services/types';

export class FakeFeedbackClient implements FeedbackClient {
  /** One element per request, whatever its result. */
  readonly receivedMessages: FeedbackMessage[] = [];

  /** The result of every request. With a promise, requests stay in progress until it resolves. */
  result: FeedbackDeliveryResult | Promise<FeedbackDeliveryResult> = 'accepted';

  async sendMessage(message: FeedbackMessage): Promise<FeedbackDeliveryResult> {
    this.receivedMessages.push(message);
    return this.result;
  }
}
