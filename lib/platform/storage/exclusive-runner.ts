import { Mutex } from 'es-toolkit';

/** Returns a function that runs the tasks passed to it one at a time, in call order. */
export function createExclusiveRunner() {
  const mutex = new Mutex();

  return async function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
