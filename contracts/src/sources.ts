/** Values of `sourceBoardId` and `?source=` that are not boards. A catalog must not reuse these ids. */
export const BUILT_IN_SOURCE_NAMES = {
  hirebell: 'Hirebell',
  link: 'Short link',
  share: 'Shared link',
  flyer: 'Flyer',
  'walk-in': 'Walk-in',
} as const;

export type BuiltInSourceId = keyof typeof BUILT_IN_SOURCE_NAMES;

export function isBuiltInSourceId(sourceId: string): sourceId is BuiltInSourceId {
  return Object.hasOwn(BUILT_IN_SOURCE_NAMES, sourceId);
}
