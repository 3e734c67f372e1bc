import { rulesetData } from '@/data/rulesetData';
import { createListRepository } from '@/services/database/listRepository';
import { openDatabase } from '@/services/database/openDatabase';
import { createHttpFeedbackClient } from '@/services/httpFeedbackClient';
import { createNativeServices } from '@/services/native/createNativeServices';
import type { AppServices, SqlConnection } from '@/services/types';

import { getLocalFeedbackUrl } from '../getLocalFeedbackUrl';
import { fileExporter } from './fileExporter';
import { pickFile } from './pickFile';
import type { PreviewOptions } from './previewOptions';
import { renderImage } from './renderImage';
import { shareSheet } from './shareSheet';

/** Opening the preview at `/?samples` stores the sample lists. */
async function seedDatabase(connection: SqlConnection, options: PreviewOptions): Promise<void> {
  const hasSamplesParameter = new URLSearchParams(window.location.search).has('samples');
  const lists = hasSamplesParameter ? (await import('../sampleLists')).sampleLists : options.lists;
  if (!lists) return;
  await createListRepository(await openDatabase(connection)).saveLists(lists);
  if (options.sql) await connection.execAsync(options.sql);
}

function reportTransactions(connection: SqlConnection): SqlConnection {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: (sql, params) => connection.runAsync(sql, params),
    getAllAsync: (sql, params) => connection.getAllAsync(sql, params),
    withTransactionAsync(task) {
      window.isTransactionOpen = true;
      return connection.withTransactionAsync(task).finally(() => {
        window.isTransactionOpen = false;
      });
    },
  };
}

/** The production services, except those that a browser cannot run. */
export async function createBrowserServices(): Promise<AppServices> {
  const options = window.previewOptions ?? {};
  const { feedbackUrl = getLocalFeedbackUrl(window.location.hostname) } = options;
  const services = await createNativeServices(options.rulesetData ?? rulesetData);
  await seedDatabase(services.sqlConnection, options);
  return {
    ...services,
    sqlConnection: reportTransactions(services.sqlConnection),
    appInfo: {
      ...services.appInfo,
      operatingSystem: 'Browser preview',
      chatUrl: options.chatUrl ?? services.appInfo.chatUrl,
    },
    feedbackClient: feedbackUrl === null ? null : createHttpFeedbackClient(feedbackUrl),
    fileExporter,
    shareSheet,
    pickFile,
    renderImage,
  };
}
