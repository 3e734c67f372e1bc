import { strToU8 } from 'fflate';
import { z } from 'zod';

import { notesSchema } from '../lists/fieldSchemas';
import type { WarbandList } from '../lists/types';
import { createInvalidListFailure, idSchema, listContentSchema } from './contentSchema';
import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_LIST_COUNT } from './limits';
import { createFailure, createSuccess } from './results';
import type { TransferResult } from './types';

export const BACKUP_MIME_TYPE = 'application/json';

const BACKUP_FORMAT = 'musterhorn-backup';
const BACKUP_VERSION = 1;

/** Converts an offset to UTC, because lists are ordered by comparing timestamps as text. */
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString());

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().positive() });
const bodySchema = z.object({ createdAt: timestampSchema, lists: z.array(z.unknown()) });

const backupListSchema = listContentSchema.extend({
  // The id becomes a segment of the list's route.
  id: idSchema.regex(/^[\w-]+$/),
  notes: notesSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type BackupList = z.infer<typeof backupListSchema>;

export interface Backup {
  createdAt: string;
  lists: BackupList[];
}

function buildBackupList(list: WarbandList): BackupList {
  return {
    id: list.id,
    name: list.name,
    notes: list.notes,
    warbandId: list.warbandId,
    pointsBudget: list.pointsBudget,
    dataVersion: list.dataVersion,
    createdAt: list.createdAt,
    updatedAt: list.updatedAt,
    entries: list.entries.map(({ id: _entryId, ...content }) => content),
  };
}

/** Returns the file's UTF-8 bytes, or a failure instead of a file that is too large to restore. */
export function buildBackup(lists: WarbandList[], timestamp: string): TransferResult<Uint8Array> {
  if (lists.length > MAX_BACKUP_LIST_COUNT) return createFailure('tooManyLists');
  const bytes = strToU8(
    JSON.stringify({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: timestamp,
      lists: lists.map(buildBackupList),
    }),
  );
  return bytes.length > MAX_BACKUP_BYTE_COUNT
    ? createFailure('fileTooLarge')
    : createSuccess(bytes);
}

/** Returns a name such as "musterhorn-backup-2026-03-14.json". The date is in UTC. */
export function buildBackupFileName(timestamp: string): string {
  return `${BACKUP_FORMAT}-${timestamp.slice(0, 'YYYY-MM-DD'.length)}.json`;
}

function parseJson(text: string): TransferResult<unknown> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') return createFailure('fileEmpty');
  try {
    return createSuccess(JSON.parse(json));
  } catch {
    return createFailure(json.includes(`"${BACKUP_FORMAT}"`) ? 'fileDamaged' : 'fileNotBackup');
  }
}

function parseLists(values: unknown[]): TransferResult<BackupList[]> {
  if (values.length > MAX_BACKUP_LIST_COUNT) return createFailure('tooManyLists');
  const lists: BackupList[] = [];
  for (const [listIndex, value] of values.entries()) {
    const list = backupListSchema.safeParse(value);
    if (!list.success) return createInvalidListFailure(list.error, listIndex);
    lists.push(list.data);
  }
  return createSuccess(lists);
}

/** Never throws. One invalid list fails the whole backup. */
export function parseBackup(text: string): TransferResult<Backup> {
  const json = parseJson(text);
  if (!json.success) return json;
  if (!formatSchema.safeParse(json.data).success) return createFailure('fileNotBackup');
  const version = versionSchema.safeParse(json.data).data?.version;
  if (version === undefined) return createFailure('fileDamaged');
  if (version > BACKUP_VERSION) return createFailure('newerVersion');
  const body = bodySchema.safeParse(json.data);
  if (!body.success) return createFailure('fileDamaged');
  const lists = parseLists(body.data.lists);
  if (!lists.success) return lists;
  return createSuccess({ createdAt: body.data.createdAt, lists: lists.data });
}

/** Refuses an oversized file without reading it. Never rejects. */
export async function readBackup(
  byteCount: number,
  readText: () => Promise<string>,
): Promise<TransferResult<Backup>> {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) return createFailure('fileTooLarge');
  return readText().then(parseBackup, () => createFailure('fileUnreadable'));
}
