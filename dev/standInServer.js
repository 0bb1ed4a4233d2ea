import { buildApp } from '../server/app.js';
import { createSmtpMailer } from '../server/platform/mailer.js';
import { migrate } from '../server/platform/migrate.js';
import { openMailbox } from '../test/stand-ins/mailbox.js';
import { createMovableClock } from '../test/stand-ins/movableClock.js';
import { openPaymentsStandIn } from '../test/stand-ins/paymentsStandIn.js';
import { createDatabaseIfMissing } from './databases.js';
import { devRoutes } from './routes.js';
import { devSettings } from './settings.js';
import { settle } from './settle.js';

/** The real server, handed a local mailbox, the stand-in card processor and a movable clock. */
export const startStandInServer = async ({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  clock = createMovableClock(),
  settings: overrides,
  logStream,
  wrapPayments = payments => payments,
  beforeListen,
}) => {
  await createDatabaseIfMissing(databaseUrl);
  await migrate(databaseUrl);
  const mailbox = await openMailbox();
  const provider = await openPaymentsStandIn({ databaseUrl, clock });
  const settings = devSettings({
    databaseUrl,
    smtpUrl: mailbox.smtpUrl,
    ...overrides,
  });
  const mailer = createSmtpMailer(settings);
  const app = await buildApp({
    settings,
    mailer,
    payments: wrapPayments(provider.payments),
    clock,
    logStream,
  });
  const { services } = app;

  const moveClock = async instant => {
    await clock.set(instant);
    await settle(services);
  };
  app.register(devRoutes, { mailbox, provider, clock, moveClock });
  await beforeListen?.(app);
  const url = await app.listen({ host, port });
  settings.publicUrl ??= url;

  return {
    url,
    app,
    services,
    mailbox,
    provider,
    clock,
    moveClock,
    close: async () => {
      await app.close();
      mailer.close();
      await Promise.all([mailbox.close(), provider.close()]);
    },
  };
};
