import { describe, expect, it } from 'vitest';
import { planFiles, songsOf, titlesOf } from '../../../../test/support/importPlans';
import { confirmLabel, previewItems } from './preview';

const PDF = '%PDF-1.7';
const MP3 = 'ID3\x04';
const TIN_ROOF = { title: 'Tin Roof', artist: 'The House Band' };
const messagesOf = (remarks) => remarks.map(({ message }) => message);

describe('duplicates', () => {
  it('are the same title and artist, whatever their case, spacing or apostrophes', () => {
    const plan = planFiles({
      'a.csv': `title,artist\nIt's Café,Trio\n it’s  cafe\u0301 ,TRIO\nIt's Café,Choir\n`,
      'b.cho': "{t: It's Café}{artist: Choir}",
    });
    expect(songsOf(plan)).toMatchObject([{ artist: 'Trio' }, { artist: 'Choir' }]);
    expect(plan.skipped).toMatchObject([
      { file: 'a.csv', line: 3, message: expect.stringContaining('already on line 2') },
      { file: 'b.cho', line: 1, message: expect.stringContaining('already in a.csv') },
    ]);
  });

  it('are not titles that differ only by a sign', () => {
    expect(titlesOf(planFiles({ 'a.csv': 'title\nBlues in C\nBlues in C#\n?\n!\n' }))).toHaveLength(4);
  });

  it('offer only what the library’s song lacks', () => {
    const csv =
      'title,artist,key,tempo,length,lyrics\nTin Roof,The House Band,A,96,,rain\nTin Roof,The House Band,B,100,3:00,\n';
    const plan = planFiles({ 'a.csv': csv }, [{ ...TIN_ROOF, key: 'G' }]);
    expect(plan.fillIns.map(({ fillIn }) => fillIn)).toEqual([{ tempoBpm: 96, durationSec: 180 }]);
    expect([confirmLabel(plan, false), confirmLabel(plan, true)]).toEqual([null, 'Update 1 song']);
  });

  it('offer their chart to a song that has no lyrics', () => {
    const plan = planFiles({ 'Tin Roof.cho': '[G]rain' }, [{ title: 'Tin Roof', hasLyrics: false }]);
    expect(plan.fillIns.map(({ fillIn }) => fillIn)).toEqual([{ lyrics: '[G]rain' }]);
  });
});

describe('a PDF', () => {
  it('makes a song named after its file', () => {
    expect(planFiles({ 'Op. 3.pdf': PDF, 'Spare Key.PDF': PDF }).songs).toMatchObject([
      { song: { title: 'Op. 3' }, files: { pdf: 0 } },
      { song: { title: 'Spare Key' }, files: { pdf: 1 } },
    ]);
  });

  it('goes to the song that it would duplicate, unless that has one', () => {
    const plan = planFiles({ 'One.pdf': PDF, 'Two.pdf': PDF }, [
      { title: 'One' },
      { title: 'Two', pdfId: 'old' },
    ]);
    expect(plan).toMatchObject({ songs: [], attachments: [{ song: { title: 'One' }, files: { pdf: 0 } }] });
    expect(messagesOf(plan.skipped)).toEqual(['“Two” already has a PDF.']);
  });
});

describe('an MP3', () => {
  it.each(['Tin Roof', 'tin_roof', '03 Tin Roof', '12. Tin Roof', 'The House Band - Tin Roof'])(
    'called %s joins its song',
    (name) => {
      expect(planFiles({ [`${name}.mp3`]: MP3 }, [TIN_ROOF])).toMatchObject({
        songs: [],
        attachments: [{ files: { mp3: 0 } }],
      });
    },
  );

  it('joins a song that is picked along with it, or makes one', () => {
    expect(planFiles({ 'One.mp3': MP3, 'Two.mp3': MP3, 'One.pdf': PDF }).songs).toMatchObject([
      { song: { title: 'One' }, files: { mp3: 0, pdf: 2 } },
      { song: { title: 'Two' }, files: { mp3: 1 } },
    ]);
  });

  it('never replaces another, nor guesses between two songs', () => {
    const library = [TIN_ROOF, { title: 'Tin Roof' }, { title: 'One', audioId: 'old' }];
    const plan = planFiles({ 'Tin Roof.mp3': MP3, 'One.mp3': MP3 }, library);
    expect(plan).toMatchObject({ songs: [], attachments: [] });
    expect(messagesOf(plan.errors)).toEqual([expect.stringContaining('2 songs are called “Tin Roof”')]);
    expect(messagesOf(plan.skipped)).toEqual(['“One” already has an MP3.']);
  });
});

it('previews what needs attention first, and can list one group alone', () => {
  const plan = planFiles({ 'a.csv': 'title,key,length\nTin Roof,G,3:00\n,C,\n' });
  const view = { only: null, fillsIn: false, namesFiles: true };
  const items = previewItems(plan, view);
  expect(items).toEqual([
    { type: 'heading', text: 'Errors' },
    { type: 'remark', group: 'errors', place: 'a.csv · Line 3', message: 'This row has no title.' },
    { type: 'heading', text: 'New songs' },
    { type: 'song', title: 'Tin Roof', songKey: 'G', details: '3:00' },
  ]);
  expect(previewItems(plan, { ...view, only: 'songs' })).toEqual(items.slice(2));
});
