import { MAX_BULK_APPLICANTS } from '@hirebell/contracts/applicants';

/** The most applicants that one action in the app covers. It is sent as several requests. */
export const MAX_SELECTED_APPLICANTS = 1000;

/** Splits `items` into lists that each fit one bulk request. */
export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_BULK_APPLICANTS) }, (_value, index) =>
    items.slice(index * MAX_BULK_APPLICANTS, (index + 1) * MAX_BULK_APPLICANTS),
  );
}
