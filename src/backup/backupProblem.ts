import type { z } from 'zod';

export type FieldPath = PropertyKey[];

/** Why a file is not a backup that this version can restore. */
export type BackupProblem =
  | { reason: 'tooLarge' | 'empty' | 'notText' | 'wrongFormat' | 'newerVersion' | 'cutShort' }
  | { reason: 'invalidJson'; validSongCount: number }
  | { reason: 'missingField' | 'invalidField'; path: FieldPath }
  | { reason: 'duplicateId'; list: 'songs' | 'setlists'; indexes: [number, number] };

/** Describes the first issue of `error`, which came from validating `value` at `basePath` in the file. */
export function getFieldProblem(error: z.ZodError, value: unknown, basePath: FieldPath): BackupProblem {
  const path = error.issues[0]?.path ?? [];
  const fieldValue = path.reduce((parent, key) => (parent as Record<PropertyKey, unknown>)[key], value);
  const isMissing = fieldValue === undefined || fieldValue === null || fieldValue === '';
  return { reason: isMissing ? 'missingField' : 'invalidField', path: [...basePath, ...path] };
}

export function findDuplicateId(list: 'songs' | 'setlists', items: { id: string }[]): BackupProblem | null {
  const indexById = new Map<string, number>();
  for (const [index, { id }] of items.entries()) {
    const firstIndex = indexById.get(id);
    if (firstIndex !== undefined) return { reason: 'duplicateId', list, indexes: [firstIndex, index] };
    indexById.set(id, index);
  }
  return null;
}
