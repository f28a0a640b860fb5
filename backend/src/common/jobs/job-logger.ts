import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';

const logger = new Logger('JobQueue');

/** Forwards graphile-worker's errors and warnings; its per-job progress lines are dropped. */
export const jobLogger = new WorkerLogger(() => (level: string, message: string) => {
  if (level === 'error') {
    logger.error(message);
  } else if (level === 'warning') {
    logger.warn(message);
  }
});
