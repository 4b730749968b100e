import { mapConcurrently } from '../support/mapConcurrently';

/**
 * Runs `findFailure` on each mutant, which resolves to the first failure or to
 * null. Prints each result, and returns the exit code: 1 if any mutant survived.
 */
export async function reportMutants(mutants, findFailure, concurrency) {
  const startedAt = Date.now();
  const killedFlags = await mapConcurrently(
    mutants,
    concurrency,
    async (mutant) => {
      const failure = await findFailure(mutant);
      console.log(
        failure
          ? `killed    ${mutant.name}\n            ${failure}`
          : `SURVIVED  ${mutant.name}`
      );
      return failure !== null;
    }
  );
  const killedCount = killedFlags.filter(Boolean).length;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(
    `${killedCount} of ${mutants.length} mutants killed in ${seconds} s`
  );
  return killedCount === mutants.length ? 0 : 1;
}

/** Keeps the mutants whose name contains any of `filters`, or all without a filter. */
export function filterMutants(mutants, filters) {
  const selected = mutants.filter(
    ({ name }) =>
      filters.length === 0 || filters.some((filter) => name.includes(filter))
  );
  if (selected.length === 0) {
    throw new Error(`No mutant matches filters=${filters.join()}`);
  }
  return selected;
}
