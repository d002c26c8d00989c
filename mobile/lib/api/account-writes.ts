import type { WriteDefinition } from '@/lib/offline/write-definition';

export const accountWrites: WriteDefinition[] = [];
