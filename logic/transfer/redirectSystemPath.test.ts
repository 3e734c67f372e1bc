import { redirectSystemPath } from './redirectSystemPath';

it.each([
  ['a link', 'musterhorn://import?list=eNp-_A&v=1', '/import?list=eNp-_A&v=1'],
  ['trailing punctuation', 'musterhorn://import?list=eNpA&v=1).%', '/import?list=eNpA&v=1'],
  ['a slash after the host', 'musterhorn://import/?list=eNpA&v=1', '/import?list=eNpA&v=1'],
  ['a truncated link', 'musterhorn://import?list=eNp%E2%8', '/import?list=&v='],
  ['a launch without a link', 'musterhorn:///', 'musterhorn:///'],
])('redirects %s', (_description, path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
