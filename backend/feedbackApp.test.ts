import {
  startTestEndpoint,
  stopTestEndpoints,
  type TestEndpoint,
} from '@/testing/feedbackEndpoint';

const VALID_REQUEST = { category: 'bug', message: 'The mount is charged twice.' };

function postBody(endpoint: TestEndpoint, body: string, headers = {}): Promise<Response> {
  return fetch(`${endpoint.origin}/feedback`, { method: 'POST', body, headers });
}

function postFeedback(endpoint: TestEndpoint, overrides = {}, headers = {}): Promise<Response> {
  return postBody(endpoint, JSON.stringify({ ...VALID_REQUEST, ...overrides }), headers);
}

afterEach(stopTestEndpoints);

it('answers GET /health', async () => {
  const { origin } = await startTestEndpoint();

  expect(await (await fetch(`${origin}/health`)).json()).toEqual({ status: 'ok' });
});

describe('request validation', () => {
  it('accepts a category and a message alone', async () => {
    expect((await postFeedback(await startTestEndpoint())).status).toBe(204);
  });

  it('accepts the longest message written as JSON escapes', async () => {
    const body = `{"category":"bug","message":"${'\\ud83d\\udc17'.repeat(2000)}"}`;

    expect((await postBody(await startTestEndpoint(), body)).status).toBe(204);
  });

  it.each([
    ['an unknown category', 'category', { category: 'praise' }],
    ['a missing message', 'message', { message: undefined }],
    ['an object as the message', 'message', { message: { text: 'Not a string' } }],
    ['9 characters', 'message', { message: 'a'.repeat(9) }],
    ['2001 characters', 'message', { message: 'a'.repeat(2001) }],
    ['two reply addresses', 'replyTo', { replyTo: 'ana@player.test, bo@player.test' }],
    ['a line break in the reply address', 'replyTo', { replyTo: 'ana@player.test\r\nSecond' }],
    [
      'a number in the diagnostics',
      'diagnostics.edition',
      { diagnostics: { appVersion: '1.0.0', edition: 1.4, operatingSystem: 'iOS 26.1' } },
    ],
  ])('answers %s with 400 naming %s', async (_description, expectedField, overrides) => {
    const response = await postFeedback(await startTestEndpoint(), overrides);

    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({ error: 'invalid_request', fields: [expectedField] });
  });

  it.each(['{"category":', '', 'null', '[]'])('answers the body %p with 400', async (body) => {
    const response = await postBody(await startTestEndpoint(), body);

    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({ error: 'invalid_request', fields: ['body'] });
  });

  it('rejects an Idempotency-Key that is not a UUID', async () => {
    const response = await postFeedback(
      await startTestEndpoint(),
      {},
      { 'Idempotency-Key': 'abc' },
    );

    expect(await response.json()).toMatchObject({ fields: ['Idempotency-Key'] });
  });

  it('answers a body above 32 KiB with 413', async () => {
    const response = await postFeedback(await startTestEndpoint(), { message: 'a'.repeat(32_768) });

    expect(response.status).toBe(413);
  });
});

describe('rate limit', () => {
  async function exhaustLimit(endpoint: TestEndpoint, headers = {}): Promise<number[]> {
    const requests = Array.from({ length: 10 }, () => postFeedback(endpoint, {}, headers));
    return (await Promise.all(requests)).map((response) => response.status);
  }

  it('accepts 10 requests of a client', async () => {
    expect(await exhaustLimit(await startTestEndpoint())).toEqual(Array(10).fill(204));
  });

  it('answers the 11th request with 503 and sends no mail for it', async () => {
    const endpoint = await startTestEndpoint();
    await exhaustLimit(endpoint);

    const response = await postFeedback(endpoint);

    expect(response.status).toBe(503);
    expect(endpoint.mails).toHaveLength(10);
  });

  it.each([
    ['ignores forwarded addresses by default', 0, 503],
    ['counts forwarded addresses separately behind a trusted proxy', 1, 204],
  ])('%s', async (_title, trustedProxyCount, expectedStatus) => {
    const endpoint = await startTestEndpoint({ trustedProxyCount });
    await exhaustLimit(endpoint, { 'X-Forwarded-For': '198.51.100.1' });

    const response = await postFeedback(endpoint, {}, { 'X-Forwarded-For': '198.51.100.2' });

    expect(response.status).toBe(expectedStatus);
  });
});
