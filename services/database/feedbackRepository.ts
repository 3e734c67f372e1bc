import { feedbackMessageSchema } from '@/logic/feedback/schema';
import type { FeedbackMessage } from '@/logic/feedback/types';

import type { Database } from './openDatabase';

export interface FeedbackRepository {
  /** Returns the messages in insertion order. A malformed row is skipped and left untouched. */
  loadMessages(): Promise<FeedbackMessage[]>;
  insertMessage(message: FeedbackMessage): Promise<void>;
  /** Stores `state` and `attempts`. Does nothing if the message has been deleted. */
  updateDeliveryState(message: FeedbackMessage): Promise<void>;
  deleteMessage(messageId: string): Promise<void>;
}

const SELECT_MESSAGES = `
  SELECT json_object(
    'id', id, 'category', category, 'body', body, 'replyTo', reply_to, 'state', state,
    'attempts', attempts, 'createdAt', created_at,
    'diagnostics', json(iif(json_valid(diagnostics), diagnostics, NULL))
  ) AS json FROM feedback_messages ORDER BY rowid`;

const INSERT_MESSAGE = `
  INSERT INTO feedback_messages
    (id, category, body, reply_to, diagnostics, state, attempts, created_at)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?)`;

const UPDATE_DELIVERY_STATE = 'UPDATE feedback_messages SET state = ?, attempts = ? WHERE id = ?';

const DELETE_MESSAGE = 'DELETE FROM feedback_messages WHERE id = ?';

export function createFeedbackRepository(database: Database): FeedbackRepository {
  return {
    async loadMessages() {
      const rows = await database.read<{ json: string }>(SELECT_MESSAGES);
      return rows.flatMap(
        (row) => feedbackMessageSchema.safeParse(JSON.parse(row.json)).data ?? [],
      );
    },

    insertMessage({ id, category, body, replyTo, diagnostics, state, attempts, createdAt }) {
      const diagnosticsJson = diagnostics && JSON.stringify(diagnostics);
      const params = [id, category, body, replyTo, diagnosticsJson, state, attempts, createdAt];
      return database.write([{ sql: INSERT_MESSAGE, params }]);
    },

    updateDeliveryState({ id, state, attempts }) {
      return database.write([{ sql: UPDATE_DELIVERY_STATE, params: [state, attempts, id] }]);
    },

    deleteMessage(messageId) {
      return database.write([{ sql: DELETE_MESSAGE, params: [messageId] }]);
    },
  };
}
