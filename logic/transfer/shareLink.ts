import { z } from 'zod';

import type { ListEntry, WarbandList } from '../lists/types';
import { createInvalidListFailure, listContentSchema, type ListContent } from './contentSchema';
import { decodePayload, encodePayload } from './linkPayload';
import { createFailure, createSuccess } from './results';
import type { TransferResult } from './types';

const LINK_VERSION = 1;

/**
 * `v` comes last in every version. It ends the payload, so a link without it is truncated, and the
 * line breaks that mail clients insert before it are not mistaken for the end of the link.
 */
const LINK_PATTERN = /musterhorn:\/\/import\/?\?list=([\w\s-]*)&(?:amp;)?v=(\d+)/i;
const LINK_PREFIX_PATTERN = /musterhorn:\/\/import/i;
/** The ">" markers that start a quoted line of an e-mail reply. */
const QUOTE_PREFIX_PATTERN = /^[ \t]*>[ \t>]*/gm;

/** A share link's query parameters. `v` is missing from a truncated link. */
export type ShareLinkParams = { list: string; v?: string };

// The payload uses tuples instead of objects, to keep the QR code small.
const tupleSchema = z.array(z.unknown());

const entryTupleSchema = tupleSchema.length(9).transform((tuple) => ({
  profileId: tuple[0],
  profileName: { en: tuple[1] },
  quantity: tuple[2],
  isWarleader: tuple[3],
  equipmentIds: tuple[4],
  skillIds: tuple[5],
  spellIds: tuple[6],
  mountId: tuple[7],
  modelName: tuple[8],
}));

const listTupleSchema = z
  .tuple([z.unknown(), z.unknown(), z.unknown(), z.unknown(), z.array(entryTupleSchema)])
  .transform(([name, warbandId, pointsBudget, dataVersion, entries]) => {
    return { name, warbandId, pointsBudget, dataVersion, entries };
  });

function buildEntryTuple(entry: ListEntry): unknown[] {
  return [
    entry.profileId,
    entry.profileName.en,
    entry.quantity,
    entry.isWarleader,
    entry.equipmentIds,
    entry.skillIds,
    entry.spellIds,
    entry.mountId,
    entry.modelName,
  ];
}

/** Returns a link that holds `list` without its notes, ids, timestamps, costs and status. */
export function buildShareLink(list: WarbandList): string {
  const { name, warbandId, pointsBudget, dataVersion } = list;
  const entries = list.entries.map(buildEntryTuple);
  const payload = encodePayload([name, warbandId, pointsBudget, dataVersion, entries]);
  return `musterhorn://import?list=${payload}&v=${LINK_VERSION}`;
}

/** Returns the parameters of the first complete link in `text`, or null if it has no link. */
export function findShareLinkParams(text: string): ShareLinkParams | null {
  const [, list, v] = LINK_PATTERN.exec(text.replace(QUOTE_PREFIX_PATTERN, '')) ?? [];
  if (list !== undefined) return { list, v };
  return LINK_PREFIX_PATTERN.test(text) ? { list: '' } : null;
}

export function parseShareLinkParams({ list, v }: ShareLinkParams): TransferResult<ListContent> {
  if (!v) return createFailure('linkTruncated');
  if (Number(v) > LINK_VERSION) return createFailure('newerVersion');
  if (Number(v) !== LINK_VERSION) return createFailure('linkDamaged');
  const payload = decodePayload(list);
  if (!payload.success) return payload;
  const fields = listTupleSchema.safeParse(payload.data);
  if (!fields.success) return createFailure('linkDamaged');
  const content = listContentSchema.safeParse(fields.data);
  return content.success
    ? createSuccess(content.data)
    : createInvalidListFailure(content.error, null);
}

/** Reads the first share link in `text`, such as a chat message. Never throws. */
export function parseShareLink(text: string): TransferResult<ListContent> {
  const params = findShareLinkParams(text);
  return params ? parseShareLinkParams(params) : createFailure('linkMissing');
}
