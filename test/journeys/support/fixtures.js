import { test as base, expect } from '@playwright/test';
import { servePreview } from '../../../dev/preview/serve.js';
import { startStandInServer } from '../../../dev/standInServer.js';
import { startTestServer } from '../../support/testServer.js';
import { launchConsole } from './console.js';
import { launchPhone } from './phone.js';
import { translatorFor } from './strings.js';

export { expect };

const beforeListen = app => app.register(servePreview);

export const test = base.extend({
  language: ['en', { option: true }],
  serverOptions: [{}, { option: true }],

  t: ({ language }, provide) => provide(translatorFor(language)),

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({
      ...serverOptions,
      beforeListen,
    });
    await provide(server);
    await server.close();
  },

  /** Stops the server, and starts another on its port and database. */
  restartServer: async (
    { server: { app, url, databaseUrl, clock } },
    provide,
  ) => {
    let successor;
    await provide(async () => {
      await app.close();
      const port = Number(new URL(url).port);
      successor = await startStandInServer({
        databaseUrl,
        port,
        clock,
        beforeListen,
      });
    });
    await successor?.close();
  },

  /** A page in a browser profile of its own. An uncaught error in it fails the test. */
  openPage: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async options => {
      const context = await browser.newContext({
        baseURL: server.url,
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', fault => errors.push(fault.error().stack));
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'uncaught errors in the browser').toEqual([]);
  },

  openPhone: ({ server, openPage, language }, provide) =>
    provide(options =>
      launchPhone({ server, openPage }, { language, ...options }),
    ),

  openConsole: ({ server, openPage, language }, provide) =>
    provide(options =>
      launchConsole({ server, openPage }, { language, ...options }),
    ),
});
