import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { TaskQueue } from '../../src/utils/TaskQueue';

it('starts a task only after the previous one has finished', async () => {
  const queue = new TaskQueue();
  const finishedTasks = [];

  await Promise.all([
    queue.runTask(() => waitForNextTurn().then(() => finishedTasks.push('slow'))),
    queue.runTask(async () => finishedTasks.push('fast')),
  ]);

  expect(finishedTasks).toEqual(['slow', 'fast']);
});

it('rejects only the task that failed', async () => {
  const queue = new TaskQueue();

  const results = await Promise.allSettled([
    queue.runTask(() => Promise.reject(new Error('write failed'))),
    queue.runTask(async () => {}),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
