import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { Refusal } from '@genchi/domain/errors';
import { devSettings } from '../../dev/settings.js';
import { systemClock } from '../../server/platform/clock.js';
import { createHttpServer } from '../../server/platform/http.js';
import { readUpload } from '../../server/platform/uploads.js';

const maxBytes = 100;

test('a file is refused, not cut short, when a packet ends exactly at the limit', async () => {
  const app = await createHttpServer({
    settings: devSettings(),
    clock: systemClock,
  });
  app.post('/', request =>
    readUpload(request, { maxBytes, tooLarge: new Refusal('too_large') }),
  );
  const request = http.request(
    await app.listen({ host: '127.0.0.1', port: 0 }),
    {
      method: 'POST',
      headers: { 'content-type': 'multipart/form-data; boundary=cut' },
    },
  );
  request.write(
    `--cut\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n${'a'.repeat(maxBytes)}`,
  );
  await once(app.server, 'request');
  setImmediate(() => request.end('more\r\n--cut--'));

  const [response] = await once(request, 'response');
  const reply = JSON.parse(await text(response));
  await app.close();
  expect(reply.error?.code).toBe('too_large');
});
