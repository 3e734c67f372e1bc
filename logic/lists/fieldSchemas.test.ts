import type { z } from 'zod';

import {
  listNameSchema,
  modelNameSchema,
  newListSchema,
  notesSchema,
  pointsBudgetInputSchema,
} from './fieldSchemas';

function getMessage(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues[0]?.message;
}

describe.each([
  ['list name', listNameSchema, 60, 'nameTooLong'],
  ['model name', modelNameSchema, 40, 'modelNameTooLong'],
  ['notes', notesSchema, 2000, 'notesTooLong'],
])('%s', (_, schema, maxLength, expectedMessage) => {
  it(`accepts ${maxLength} code points after trimming`, () => {
    expect(schema.parse(`  ${'🐗'.repeat(maxLength)} `)).toBe('🐗'.repeat(maxLength));
  });

  it('rejects one more', () => {
    expect(getMessage(schema, 'a'.repeat(maxLength + 1))).toBe(expectedMessage);
  });
});

it.each(['', '   ', '\n\t', '\u00a0', '\u0000', '\u200b', '\u200d \u2060', '\u3164'])(
  'rejects the blank list name %j',
  (name) => {
    expect(getMessage(listNameSchema, name)).toBe('nameRequired');
  },
);

it('accepts an empty model name', () => {
  expect(modelNameSchema.parse(' ')).toBe('');
});

it('turns pasted line breaks and tabs in a name into spaces', () => {
  expect(listNameSchema.parse('Red\r\nRaiders\tII')).toBe('Red Raiders II');
});

it('keeps line breaks and tabs in notes, and drops other control characters', () => {
  expect(notesSchema.parse('One\r\n\tTwo\u0000')).toBe('One\n\tTwo');
});

describe('points budget', () => {
  it.each([
    ['50', 50],
    ['2000', 2000],
    [' 350 ', 350],
    ['0350', 350],
  ])('reads %j as %i', (input, expected) => {
    expect(pointsBudgetInputSchema.parse(input)).toBe(expected);
  });

  it.each(['49', '2001', '0', '-350', '9'.repeat(20)])('rejects %j without clamping', (input) => {
    expect(getMessage(pointsBudgetInputSchema, input)).toBe('budgetOutOfRange');
  });

  it('rejects a number that overflows a double as out of range', () => {
    expect(getMessage(pointsBudgetInputSchema, '9'.repeat(400))).toBe('budgetOutOfRange');
  });

  it.each(['', 'abc', '350.5', '350,5', '1e3', '0x64', '3 50', '350 pts'])(
    'rejects %j as not an integer',
    (input) => {
      expect(getMessage(pointsBudgetInputSchema, input)).toBe('budgetNotInteger');
    },
  );
});

it('reports each invalid field of a new list at its own path', () => {
  const { error } = newListSchema.safeParse({ name: '', pointsBudget: '49' });

  expect(error?.issues).toMatchObject([
    { path: ['name'], message: 'nameRequired' },
    { path: ['pointsBudget'], message: 'budgetOutOfRange' },
  ]);
});
