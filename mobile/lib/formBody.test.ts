import { expect, test } from '@jest/globals';
import { z } from 'zod';
import { withoutBlanks } from './formBody';

const schema = z.object({
  name: z.string().min(1).optional(),
  cap: z.number().nullish(),
  note: z.string(),
});
const blank = { name: '', cap: '', note: '' };

test('a blank is null where it may be, and left out where it is optional', () => {
  expect(withoutBlanks(schema, blank, blank)).toEqual({ cap: null, note: '' });
});

test('an emptied field is kept, so that the schema can refuse it', () => {
  expect(withoutBlanks(schema, blank, { name: 'Front desk' })).toMatchObject({ name: '' });
});
