import type { JobFields } from '@hirebell/contracts/jobs';

const benefits: JobFields['benefits'] = ['paid_sick_leave', 'free_meals'];

export const CAFE_JOB_FIELDS = {
  baker: { payMin: 2200, payMax: 2600, schedule: ['mornings'], benefits },
  lineCook: { payMin: 2100, payMax: 2450, schedule: ['days', 'weekends'], benefits, premiumBoardIds: ['shiftlark'] },
  dishwasher: { payMin: 1950, payMax: 1950, employmentType: 'part_time' },
  shiftLead: { payMin: 2200, payMax: 2400, location: 'Boulder, CO', city: 'Boulder', benefits },
  cateringAssistant: { payMin: 2000, payMax: 2200, employmentType: 'part_time', benefits },
  server: { payMin: 1900, payMax: 1900, extraPay: ['tips'], employmentType: 'part_time', benefits },
  barista: {
    payMin: 1950,
    payMax: 2300,
    extraPay: ['tips'],
    schedule: ['mornings', 'weekends'],
    benefits,
    openingCount: 2,
    premiumBoardIds: ['apron-ladle'],
  },
} satisfies Record<string, Partial<JobFields>>;
