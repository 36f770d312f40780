import type { Push, Refusal } from '@downstage/core/api';
import { LIMITS } from '@downstage/core/records';
import { countOf, formatCount } from '@downstage/core/text';
import type { FastifySchemaValidationError } from 'fastify';
import { describeIssue, HttpError } from '../http/errors';

/** More than a valid push of the largest size can hold. */
const MAX_LIST_ENTRIES = 100_000;

type UncheckedPush = Record<string, ({ id?: unknown; setlistId?: unknown } | null)[] | undefined>;

/** The 422 answer, with the first reason for each record. */
export function refusal(reasons: Refusal[]): HttpError {
  const firstById = new Map<string, Refusal>();
  for (const reason of reasons) if (!firstById.has(reason.id)) firstById.set(reason.id, reason);
  const refused = [...firstById.values()];
  return new HttpError(
    422,
    `${countOf(refused.length, 'change')} could not be synced. ${refused[0]?.message}`,
    { refused },
  );
}

/** Runs before the schema, which would take seconds to word the faults of a million tiny entries. */
export function checkEntryCount(body: unknown): void {
  const unvisited = [body];
  let entries = 0;
  while (unvisited.length > 0) {
    const value = unvisited.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value)) entries += value.length;
    if (entries > MAX_LIST_ENTRIES) {
      throw new HttpError(413, `A push can hold up to ${formatCount(MAX_LIST_ENTRIES)} records and items.`);
    }
    for (const inner of Object.values(value)) unvisited.push(inner);
  }
}

/** Blames each fault on its record, and an item's on its setlist. A fault that is no record's is a 400. */
export function schemaRefusal(body: unknown, issues: FastifySchemaValidationError[]): HttpError {
  const reasons: Refusal[] = [];
  for (const issue of issues) {
    const [, list = '', index] = issue.instancePath.split('/');
    const entry = index ? (body as UncheckedPush)[list]?.[Number(index)] : null;
    const id = (list === 'items' && entry?.setlistId) || entry?.id;
    if (typeof id !== 'string') return new HttpError(400, describeIssue(issue));
    reasons.push({ id, message: describeIssue(issue) });
  }
  return refusal(reasons);
}

/** What the schema cannot see, because it spans several entries. */
export function checkRunningOrders({ setlists = [], items = [] }: Push): void {
  const itemIdsBySetlist = new Map(setlists.map(({ id }) => [id, new Set<string>()]));
  const reasons: Refusal[] = [];
  for (const { id, setlistId } of items) {
    const itemIds = itemIdsBySetlist.get(setlistId);
    if (!itemIds) {
      reasons.push({ id, message: 'An item must be sent together with its setlist. (setlistId)' });
    } else if (itemIds.has(id)) {
      reasons.push({ id: setlistId, message: 'Two items of this setlist have the same id.' });
    } else if (itemIds.add(id).size > LIMITS.itemsPerSetlist) {
      reasons.push({
        id: setlistId,
        message: `A setlist can have up to ${countOf(LIMITS.itemsPerSetlist, 'item')}.`,
      });
    }
  }
  if (reasons.length > 0) throw refusal(reasons);
}
