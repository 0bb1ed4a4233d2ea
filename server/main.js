import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { FEATURES } from './features/index.js';
import { createStripePayments } from './features/payments/provider/stripePayments.js';
import { systemClock } from './platform/clock.js';
import { runCommand } from './platform/command.js';
import { createSmtpMailer } from './platform/mailer.js';
import { buildMetricsApp } from './platform/metrics.js';
import { migrate } from './platform/migrate.js';
import { readSettings } from './settings.js';

const SHUTDOWN_PATIENCE_MS = 25_000;

await runCommand(async () => {
  const settings = readSettings(process.env);
  await migrate(settings.databaseUrl);

  const mailer = createSmtpMailer(settings);
  const payments = createStripePayments(settings.stripe);
  const app = await buildApp({
    settings,
    mailer,
    payments,
    clock: systemClock,
  });
  const metrics = settings.metrics.port ? buildMetricsApp(app, FEATURES) : null;

  closeWithGrace(
    { delay: SHUTDOWN_PATIENCE_MS, logger: app.log },
    async ({ err, signal }) => {
      app.log[err ? 'error' : 'info']({ err, signal }, 'shutting down');
      await Promise.all([app.close(), metrics?.close()]);
      mailer.close();
    },
  );

  await metrics?.listen(settings.metrics);
  await app.listen({ host: settings.host, port: settings.port });
});
