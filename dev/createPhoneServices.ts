import Constants from 'expo-constants';

import { rulesetData } from '@/data/rulesetData';
import { createHttpFeedbackClient } from '@/services/httpFeedbackClient';
import { createNativeServices } from '@/services/native/createNativeServices';
import type { AppServices } from '@/services/types';

import { getLocalFeedbackUrl } from './getLocalFeedbackUrl';

/** The production services, with feedback sent to the endpoint on the machine that runs Metro. */
export async function createPhoneServices(): Promise<AppServices> {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    ...(await createNativeServices(rulesetData)),
    feedbackClient: createHttpFeedbackClient(getLocalFeedbackUrl(hostname)),
  };
}
