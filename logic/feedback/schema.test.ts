import { feedbackFormSchema } from './schema';
import type { FeedbackFormInput } from './types';

function parseForm(overrides: Partial<FeedbackFormInput>) {
  return feedbackFormSchema.safeParse({
    category: 'question',
    message: 'Can a hero ride a boar?',
    replyTo: '',
    includeDiagnostics: false,
    ...overrides,
  });
}

describe('message', () => {
  it.each([
    ['10 letters', 'a'.repeat(10)],
    ['2000 letters', 'a'.repeat(2000)],
    ['2000 emoji', '🐗'.repeat(2000)],
  ])('accepts %s', (_description, message) => {
    expect(parseForm({ message }).success).toBe(true);
  });

  it.each([
    ['9 letters', 'a'.repeat(9), 'messageTooShort'],
    ['9 emoji', '🐗'.repeat(9), 'messageTooShort'],
    ['10 spaces', ' '.repeat(10), 'messageTooShort'],
    ['2001 letters', 'a'.repeat(2001), 'messageTooLong'],
  ])('rejects %s', (_description, message, expectedError) => {
    expect(parseForm({ message }).error?.issues[0]?.message).toBe(expectedError);
  });

  it('keeps line feeds and tabs and removes other control characters', () => {
    const message = 'First line\r\n\tSecond\u0000 line\u001b';

    expect(parseForm({ message }).data?.message).toBe('First line\n\tSecond line');
  });
});

describe('replyTo', () => {
  it('reads a blank address as null', () => {
    expect(parseForm({ replyTo: '  ' }).data?.replyTo).toBeNull();
  });

  it('accepts surrounding spaces and capitals', () => {
    expect(parseForm({ replyTo: ' Ana@Example.ORG ' }).data?.replyTo).toBe('Ana@Example.ORG');
  });

  it.each([
    ['no domain', 'ana@'],
    ['two addresses', 'ana@example.org, bo@example.org'],
    ['a line break', 'ana@example.org\nbo@example.org'],
    ['a display name', 'Ana <ana@example.org>'],
    ['255 characters', `${'a'.repeat(243)}@example.org`],
  ])('rejects %s', (_description, replyTo) => {
    expect(parseForm({ replyTo }).error?.issues[0]?.message).toBe('replyToInvalid');
  });
});
