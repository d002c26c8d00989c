import { router } from 'expo-router';

/** Leaves the posting steps. */
export function navigateToDrafts(): void {
  router.dismissTo('/?tab=drafts');
}
