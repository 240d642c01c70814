import type { DatabaseConnection } from '@/device/services';

/** Like withTransactionSync, but returns the result of task. */
export function runTransaction<Result>(database: DatabaseConnection, task: () => Result): Result {
  let result!: Result;
  database.withTransactionSync(() => {
    result = task();
  });
  return result;
}
