import { boardIdSchema } from '@hirebell/contracts/boards';
import { secureUrlSchema } from '@hirebell/contracts/secure-url';
import { BUILT_IN_SOURCE_NAMES, isBuiltInSourceId } from '@hirebell/contracts/sources';
import { TEMPLATE_CATEGORIES } from '@hirebell/contracts/templates/catalog';
import { z } from 'zod';

import { readUtf8File } from '../platform/startup/settings-files';

const commonBoardShape = {
  id: z
    .string()
    .refine((id) => boardIdSchema.safeParse(id).success, 'must be 1 to 40 lower-case letters, digits or hyphens')
    .refine((id): boolean => !isBuiltInSourceId(id), 'is reserved for a built-in source'),
  name: z.string().trim().min(1).max(80),
  premium: z.boolean().default(false),
  /** In minor units of the billing currency. */
  price: z.int().min(0).max(10_000_000).default(0),
  audience: z.string().trim().min(1).max(120).nullable().default(null),
  /** A premium board is offered first for a role in one of these categories. */
  categories: z.array(z.enum(TEMPLATE_CATEGORIES.map(({ name }) => name))).optional(),
  /** Signs requests in both directions. */
  secret: z.string().min(32),
  /** A retired board gets no new ad. Its existing ads are still edited and removed, and its applicants accepted. */
  retired: z.boolean().optional(),
};

const catalogBoardSchema = z
  .discriminatedUnion('delivery', [
    z.strictObject({
      ...commonBoardShape,
      delivery: z.literal('api'),
      endpointUrl: secureUrlSchema,
    }),
    z
      .strictObject({
        ...commonBoardShape,
        delivery: z.literal('feed'),
        /** Separate from `secret`, because it is part of a URL that proxies may log. */
        feedKey: z.string().regex(/^[\w-]{32,200}$/, 'must be 32 to 200 letters, digits, hyphens or underscores'),
        feedFormat: z.enum(['indeed', 'talent', 'adzuna', 'ziprecruiter']).optional(),
        applicationFormat: z.literal('indeed').optional(),
        /** The Indeed Apply token that was issued with `secret`. */
        apiToken: z.string().trim().min(1).optional(),
      })
      .refine(({ feedFormat, premium }) => feedFormat !== 'indeed' || !premium, {
        path: ['premium'],
        error: 'must be false for feedFormat indeed, which requires every job',
      })
      .refine(({ applicationFormat, feedFormat }) => !applicationFormat || applicationFormat === feedFormat, {
        path: ['applicationFormat'],
        error: 'requires feedFormat indeed',
      })
      .refine(({ applicationFormat, apiToken }) => Boolean(applicationFormat) === Boolean(apiToken), {
        path: ['apiToken'],
        error: 'must be set together with applicationFormat',
      }),
  ])
  .refine(({ premium, price }) => premium === price > 0, {
    path: ['price'],
    error: 'must be above 0 for a premium board and 0 for a standard board',
  });

const catalogFileSchema = z.strictObject({
  boards: z.array(catalogBoardSchema).superRefine((boards, context) => {
    const seenIds = new Set<string>();
    for (const [index, { id }] of boards.entries()) {
      if (seenIds.has(id)) context.addIssue({ code: 'custom', path: [index, 'id'], message: `duplicates id ${id}` });
      seenIds.add(id);
    }
  }),
});

export type CatalogBoard = z.output<typeof catalogBoardSchema>;
export type ApiBoard = Extract<CatalogBoard, { delivery: 'api' }>;
export type FeedBoard = Extract<CatalogBoard, { delivery: 'feed' }>;
export type BoardCatalog = ReadonlyMap<string, CatalogBoard>;

function readCatalogJson(filePath: string): unknown {
  const text = readUtf8File(filePath);
  try {
    return JSON.parse(text);
  } catch (error) {
    // The parser's own message can quote the file, which holds secrets.
    const position = / at position \d+/.exec(String(error))?.[0] ?? '';
    throw new Error(`Board catalog ${filePath} is not valid JSON${position}`);
  }
}

/** Reads a catalog file. Throws an error that names every invalid field. */
export function loadBoardCatalog(filePath: string): BoardCatalog {
  const result = catalogFileSchema.safeParse(readCatalogJson(filePath));
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${z.core.toDotPath(path) || 'root'}: ${message}`);
    throw new Error(`Board catalog ${filePath} is invalid. ${problems.join('; ')}`);
  }
  return new Map(result.data.boards.map((board) => [board.id, board]));
}

/** Returns the boards that take new ads. */
export function listActiveBoards(catalog: BoardCatalog): CatalogBoard[] {
  return [...catalog.values()].filter(({ retired }) => !retired);
}

export function isPurchasableBoard(board: CatalogBoard | undefined): boolean {
  return board !== undefined && board.premium && !board.retired;
}

/** Indeed verifies an employer by email address, so its feed has a job only once the owner's is verified. */
export function requiresOwnerEmail(board: CatalogBoard | undefined): boolean {
  return board?.delivery === 'feed' && board.feedFormat === 'indeed';
}

/** Returns the display name of an applicant's source, or its id when the board has left the catalog. */
export function getSourceName(catalog: BoardCatalog, sourceId: string): string {
  return isBuiltInSourceId(sourceId) ? BUILT_IN_SOURCE_NAMES[sourceId] : (catalog.get(sourceId)?.name ?? sourceId);
}
