import { describe, expect, it } from 'vitest';
import { fromWire, pushSchema, serverAddressSchema, signUpSchema, toWire } from '.';
import { createRecord, editRecord, mergeRecords } from '../records';

const ID = '6f1c2a34-0000-4000-8000-000000000001';
const base = createRecord('songs', ID, { title: 'Low Tide', notes: 'Count in' }, { writer: 'a', now: 1000 });
const song = mergeRecords(
  'songs',
  editRecord('songs', base, { lyrics: 'older' }, { writer: 'b', now: 2000 }),
  editRecord('songs', base, { lyrics: 'newer' }, { writer: 'c', now: 3000 }),
);
const send = (songs) =>
  pushSchema.parse(JSON.parse(JSON.stringify(toWire({ songs, setlists: [], attachments: [] }))));

describe('the wire form', () => {
  it('shows conflict copies in the notes, and reads back as the same record', () => {
    const wire = send([song]);
    expect(wire.songs[0]).toMatchObject({
      notes: 'Count in\n\nConflict copy\nolder',
      updatedAt: '1970-01-01T00:00:03.000Z',
    });
    expect(fromWire(wire, 0).songs).toEqual([song]);
  });

  it('leaves out what belongs to the device', () => {
    const wire = toWire({ songs: [{ ...song, syncState: 'pending' }], setlists: [], attachments: [] });
    expect(wire.songs[0]).not.toHaveProperty('syncState');
  });

  it('counts a record without history as the fields sent, edited at updatedAt', () => {
    const [plain] = fromWire(
      { deviceId: 'script', songs: [{ id: ID, title: 'High Tide', updatedAt: '2027-01-01T00:00:00Z' }] },
      0,
    ).songs;
    expect(mergeRecords('songs', song, plain)).toMatchObject({ title: 'High Tide', lyrics: 'newer' });
  });

  it('takes a pulled record with a new updatedAt as a new edit', () => {
    const changed = { ...send([song]).songs[0], title: 'Ebb', updatedAt: '2027-01-01T00:00:00Z' };
    expect(mergeRecords('songs', song, fromWire({ songs: [changed] }, 0).songs[0]).title).toBe('Ebb');
  });
});

describe('account fields', () => {
  it('ignores case and spaces around an e-mail address', () => {
    expect(signUpSchema.parse({ email: ' Singer@Example.com ', password: '12345678' }).email).toBe(
      'singer@example.com',
    );
  });

  it.each([
    ['songs.example.com', false, 'https://songs.example.com'],
    [' https://example.com/downstage/ ', false, 'https://example.com/downstage'],
    ['http://localhost:3000', true, 'http://localhost:3000'],
    ['http://example.com', false, undefined],
    ['ftp://example.com', true, undefined],
    ['', true, undefined],
  ])('reads the server address %j', (typed, allowsHttp, address) => {
    expect(serverAddressSchema(allowsHttp).safeParse(typed).data).toBe(address);
  });
});
