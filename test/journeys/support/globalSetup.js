import { buildPages } from '../../../dev/preview/build.js';

export default async () => {
  await buildPages();
};
