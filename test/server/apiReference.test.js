import { readFile } from 'node:fs/promises';
import {
  API_PAGE,
  apiReference,
} from '../../dev/api-reference/apiReference.js';

test('docs/api.md is what `npm run docs:api` writes from the schemas', async () => {
  const page = await readFile(API_PAGE, 'utf8');
  expect(page).toBe(await apiReference());
  expect(page).not.toContain('undefined');
});
