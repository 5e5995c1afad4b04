/** For native calls that no caller awaits: logs a rejection under `operationName`. */
export function logRejection(
  operationName: string,
  operation: Promise<unknown>,
): void {
  operation.catch(error => console.warn(`${operationName} failed`, error));
}
