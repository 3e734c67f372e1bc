const LOCAL_ENDPOINT_PORT = 8787;

/** Returns the URL of the endpoint that `npm run dev` starts on `hostname`. */
export function getLocalFeedbackUrl(hostname: string): string {
  return `http://${hostname}:${LOCAL_ENDPOINT_PORT}/feedback`;
}
