import { DAY } from '@genchi/domain/time';
import { eventually } from '../support/eventually.js';
import { formGroup } from '../support/groups.js';
import { startServerProcess } from '../support/serverProcess.js';
import { serverForFile } from '../support/testServer.js';

const server = serverForFile();
const requestsOnly = serverForFile({ settings: { runsJobs: false } });

test('a job that has used up its attempts is kept for a week, and one that has not is kept for good', async () => {
  const addJob = task =>
    server.db.one(
      "SELECT id FROM graphile_worker.add_job($1, run_at => 'infinity')",
      [task],
    );
  const keptTasks = async () =>
    (
      await server.db.all(
        "SELECT task_identifier FROM graphile_worker.jobs WHERE run_at = 'infinity' ORDER BY id",
      )
    ).map(job => job.taskIdentifier);
  const { id } = await addJob('failed');
  await addJob('waiting');
  await server.db.run('SELECT FROM graphile_worker.permanently_fail_jobs($1)', [
    [id],
  ]);

  await server.advanceClock(6 * DAY);
  expect(await keptTasks()).toEqual(['failed', 'waiting']);
  await server.advanceClock(2 * DAY);
  expect(await keptTasks()).toEqual(['waiting']);
});

test('a process that runs no jobs leaves them to one that does', async () => {
  const { members } = await formGroup(requestsOnly);
  const countMail = () => requestsOnly.mailbox.list(members[0].email).length;
  expect(
    await requestsOnly.db.all(
      "SELECT attempts FROM graphile_worker.jobs WHERE task_identifier = 'mail_notice'",
    ),
  ).toEqual(Array(3).fill({ attempts: 0 }));
  const mailBefore = countMail();

  const worker = await startServerProcess(requestsOnly);
  await eventually(() => expect(countMail()).toBe(mailBefore + 1)).finally(
    worker.stop,
  );
});
