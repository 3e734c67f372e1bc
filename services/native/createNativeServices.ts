import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { RulesetData } from '@/logic/ruleset/schema';

import { createHttpFeedbackClient } from '../httpFeedbackClient';
import type { AppServices } from '../types';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import {
  getAppInfo,
  getDeviceLocale,
  keepScreenAwake,
  playHaptic,
  subscribeToForeground,
} from './device';
import { fileExporter } from './fileExporter';
import { openWebPage } from './openWebPage';
import { pickFile } from './pickFile';
import { renderImage } from './renderImage';
import { shareSheet } from './shareSheet';

const DATABASE_NAME = 'musterhorn.db';

export async function createNativeServices(rulesetData: RulesetData): Promise<AppServices> {
  const feedbackUrl = process.env.EXPO_PUBLIC_FEEDBACK_URL;
  return {
    rulesetData,
    appInfo: getAppInfo(),
    // On Android, repeated opens share a handle that closes when either wrapper is collected.
    // A retry after a failed start opens the database again, so it needs its own handle.
    sqlConnection: await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
    keyValueStorage: AsyncStorage,
    fileExporter,
    shareSheet,
    clipboard,
    connectivity,
    feedbackClient: feedbackUrl ? createHttpFeedbackClient(feedbackUrl) : null,
    createId: randomUUID,
    getCurrentTime: () => new Date().toISOString(),
    getDeviceLocale,
    subscribeToForeground,
    playHaptic,
    keepScreenAwake,
    openWebPage,
    pickFile,
    renderImage,
  };
}
