/** Stands in for a failed query where something else than a query failed. `reason` is that of a BackendError. */
export const failedQuery = (reason, refetch) => ({ isError: true, error: { reason }, refetch });

/** The first of `queries` that failed or is paused, with a Retry that serves them all; or null. */
export function firstInTrouble(...queries) {
  const troubled = queries.filter((query) => query?.isError || query?.isPaused);
  return troubled.length > 0 ? { ...troubled[0], refetch: () => troubled.forEach((query) => query.refetch()) } : null;
}
