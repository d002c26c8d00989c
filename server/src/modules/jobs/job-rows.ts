import type { JobFields } from '@hirebell/contracts/jobs';

import { parseJsonColumn, serializeJsonColumn } from '../../database/columns';
import type { TableRow } from '../../database/schema';

export type JobRow = TableRow<'jobs'>;

export function parseJobFields(row: JobRow): JobFields {
  const { title, description, location, city, region, country, employmentType, payMin, payMax, payPeriod, currency } =
    row;
  return {
    title,
    description,
    location,
    city,
    region,
    country,
    employmentType,
    payMin,
    payMax,
    payPeriod,
    currency,
    remote: row.remote === 1,
    premiumBoardIds: parseJsonColumn(row.premiumBoardIds),
    screeningQuestions: parseJsonColumn(row.screeningQuestions),
  };
}

export function serializeJobFields(fields: JobFields) {
  return {
    ...fields,
    premiumBoardIds: serializeJsonColumn(fields.premiumBoardIds),
    screeningQuestions: serializeJsonColumn(fields.screeningQuestions),
  };
}
