import { z } from 'zod';
import {
  attachmentFieldSchemas,
  idSchema,
  itemFieldSchemas,
  plainText,
  setlistFieldSchemas,
  songFieldSchemas,
} from '../records';

/** The largest JSON request that the server reads. */
export const MAX_REQUEST_BYTES = 8 * 1024 * 1024;

const instant = z.iso.datetime({ offset: true, error: 'A time must be in ISO 8601 form.' });
// A writer becomes a key in `seen`, where this one name would make the record's JSON unacceptable.
const writer = plainText('A writer')
  .min(1)
  .max(100)
  .refine((name) => name !== '__proto__');
// Half the safe range leaves room for the edits that must be dated after it.
const editTime = z
  .int()
  .min(1)
  .max(2 ** 52);

const historySchema = z.object({
  stamps: z.record(z.string(), z.object({ at: editTime, by: writer })),
  seen: z.record(z.string(), z.record(writer, editTime)),
  copies: z.array(z.object({ key: plainText('A copy’s key'), text: plainText('A conflict copy') })),
});

const versioned = { id: idSchema, updatedAt: instant, history: historySchema.optional() };
const notes = songFieldSchemas.notes.nullable();

const wireSongSchema = z
  .object({ ...songFieldSchemas, notes })
  .partial()
  .extend({ ...versioned, title: songFieldSchemas.title });

const wireSetlistSchema = z
  .object({ ...setlistFieldSchemas, notes })
  .partial()
  .extend({ ...versioned, name: setlistFieldSchemas.name });

export const wireItemSchema = z
  .object(itemFieldSchemas)
  .partial()
  .extend({ id: idSchema, setlistId: idSchema, position: z.int().min(0), type: z.enum(['song', 'break']) })
  .refine((item) => item.type === 'break' || item.songId, {
    path: ['songId'],
    error: 'A song item needs a song.',
  });

const wireAttachmentSchema = z
  .object({ ...attachmentFieldSchemas, ...versioned })
  .partial({ remoteKey: true, deleted: true, updatedAt: true });

const wireRecordsSchema = z.object({
  songs: z.array(wireSongSchema),
  setlists: z.array(wireSetlistSchema),
  items: z.array(wireItemSchema),
  attachments: z.array(wireAttachmentSchema),
});

export const pushSchema = wireRecordsSchema.extend({ deviceId: writer }).partial();

const owned = { ownerId: z.string() };

export const pushAnswerSchema = wireRecordsSchema.extend({
  songs: z.array(wireSongSchema.extend(owned)),
  setlists: z.array(wireSetlistSchema.extend(owned)),
  attachments: z.array(wireAttachmentSchema.extend(owned)),
});

export const refusalAnswerSchema = z.object({
  message: z.string(),
  refused: z.array(z.object({ id: z.string(), message: z.string() })),
});

export const pullQuerySchema = z.object({
  since: instant.optional(),
  limit: z.coerce.number().int().min(1).optional(),
});

export const pullPageSchema = pushAnswerSchema.extend({
  deletions: z.array(
    z.object({ type: z.enum(['song', 'setlist', 'attachment']), id: idSchema, updatedAt: instant }),
  ),
  cursor: instant,
  more: z.boolean(),
});

export type WireItem = z.infer<typeof wireItemSchema>;
export type WireRecords = z.infer<typeof wireRecordsSchema>;
export type Push = z.infer<typeof pushSchema>;
export type PushAnswer = z.infer<typeof pushAnswerSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullPage = z.infer<typeof pullPageSchema>;
export type Refusal = z.infer<typeof refusalAnswerSchema>['refused'][number];
