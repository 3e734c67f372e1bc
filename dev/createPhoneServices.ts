import Constants from 'expo-constants';

import { rulesetData } from '@/data/rulesetData';
import { createHttpFeedbackClient } from '@/services/httpFeedbackClient';
import { createNativeServices } from '@/services/native/createNativeServices';
import type { AppServices } from '@/services/types';

import { getLocalFeedbackUrl } from './getLocalFeedbackUrl';

/**
 * The production services. Without EXPO_PUBLIC_FEEDBACK_URL, feedback goes to the endpoint on the
 * machine that runs Metro. A development build needs that variable, because it has no `hostUri`.
 */
export async function createPhoneServices(): Promise<AppServices> {
  const services = await createNativeServices(rulesetData);
  if (services.feedbackClient) return services;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return { ...services, feedbackClient: createHttpFeedbackClient(getLocalFeedbackUrl(hostname)) };
}
