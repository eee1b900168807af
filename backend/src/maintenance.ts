import type {ServerContext} from './context';
import {deleteExpiredUploads} from './services/media';
import {refreshTotalStorage} from './services/storage';

/** Returns a function that stops the schedule and waits for the current run. */
export function startMaintenance(context: ServerContext): () => Promise<void> {
  let currentRun: Promise<void> | null = null;

  async function runMaintenance(): Promise<void> {
    try {
      await refreshTotalStorage(context);
      await deleteExpiredUploads(context);
    } catch (error) {
      context.logger.error({err: error}, 'maintenance failed');
    } finally {
      currentRun = null;
    }
  }

  const timer = setInterval(() => {
    currentRun ??= runMaintenance();
  }, context.limits.maintenanceIntervalMs);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
