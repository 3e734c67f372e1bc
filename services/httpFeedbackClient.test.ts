import { buildFeedbackMessage } from '@/testing/feedbackBuilders';

import { createHttpFeedbackClient } from './httpFeedbackClient';

const client = createHttpFeedbackClient('https://feedback.test/feedback');

afterEach(() => jest.restoreAllMocks());

it.each([
  [200, 'accepted'],
  [204, 'accepted'],
  [400, 'rejected'],
  [429, 'rejected'],
  [500, 'serverError'],
  [503, 'serverError'],
])('reports status %i as %s', async (status, expectedResult) => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status }));

  expect(await client.sendMessage(buildFeedbackMessage())).toBe(expectedResult);
});

it('sends only the fields of the request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

  await client.sendMessage(buildFeedbackMessage({ body: 'Hello, maintainers' }));

  expect(fetchSpy.mock.calls[0]?.[1]?.body).toBe(
    '{"category":"bug","message":"Hello, maintainers","replyTo":null,"diagnostics":null}',
  );
});

it('reports a failed request as networkError', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('fetch failed'));

  expect(await client.sendMessage(buildFeedbackMessage())).toBe('networkError');
});

it('reports a request aborted after 10 s as timeout', async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, init) => {
    if (init?.signal?.aborted) throw new Error('fetch failed');
    return new Response();
  });

  expect(await client.sendMessage(buildFeedbackMessage())).toBe('timeout');
  expect(timeoutSpy).toHaveBeenCalledWith(10_000);
});
