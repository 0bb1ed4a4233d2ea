import { writeFile } from 'node:fs/promises';
import { API_PAGE, apiReference } from './apiReference.js';

await writeFile(API_PAGE, await apiReference());
