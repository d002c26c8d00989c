import type { WriteDefinition } from '@/lib/offline/write-definition';

export const applicantWrites: WriteDefinition[] = [];
