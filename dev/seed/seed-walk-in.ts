import type { ApiClient } from '../api-client';

/** Adds a walk-in who has a phone number and no email. */
export async function seedWalkIn(owner: ApiClient, jobId: string): Promise<void> {
  await owner.post(`/jobs/${jobId}/applicants`, { name: 'Teo Alvarado', phone: '720 555 0188' });
}
