import { DEFAULT_PORT } from '@/backend/config';

/** Returns the URL of the endpoint that `npm run dev` starts on `hostname`. */
export function getLocalFeedbackUrl(hostname: string): string {
  return `http://${hostname}:${DEFAULT_PORT}/feedback`;
}
