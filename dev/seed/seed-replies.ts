import { randomUUID } from 'node:crypto';

import type { ApiClient } from '../api-client';

const SAVED_REPLIES = [
  {
    title: 'Trial shift',
    body: 'Hi {first name},\n\nWe’d like to offer you a paid two-hour trial shift for the {job title} job. Which morning suits you this week?',
  },
  {
    title: 'Directions',
    body: 'Hi {first name},\n\nWe’re the green door next to the bookshop. There’s free parking behind the building. Just ask for the manager at the counter.',
  },
];

export async function seedSavedReplies(owner: ApiClient): Promise<void> {
  for (const reply of SAVED_REPLIES) await owner.put(`/saved-replies/${randomUUID()}`, reply);
}
