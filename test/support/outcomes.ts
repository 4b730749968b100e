import { AppError } from '../../domain';

/** Resolves to 'ok', or to the code of the refusal. Any other error rejects. */
export async function getOutcome(request) {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (error instanceof AppError && error.code !== 'unexpected') {
      return error.code;
    }
    throw error;
  }
}

/** The outcomes of concurrent requests, sorted because their order is undefined. */
export async function getSortedOutcomes(requests) {
  return (await Promise.all(requests.map(getOutcome))).sort();
}

export async function expectRefusal(request, expectedCode) {
  expect(await getOutcome(request)).toBe(expectedCode);
}
