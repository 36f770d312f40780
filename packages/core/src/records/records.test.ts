import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRecord, editRecord, mergeRecords, sameVersion, shownNotes } from '.';

const by = (writer, now) => ({ writer, now });
const edit = (song, changes, writer, now) => editRecord('songs', song, changes, by(writer, now));
const merge = (one, other) => mergeRecords('songs', one, other);
const original = createRecord('songs', 'id', { title: 'Low Tide', lyrics: 'first words' }, by('a', 100));

describe('editing', () => {
  it('returns the same record when nothing differs', () => {
    expect(edit(original, { title: 'Low Tide', artist: null }, 'b', 200)).toBe(original);
  });

  it('stamps only the changed fields, and the deleted flag', () => {
    expect(edit(original, { title: 'High Tide', lyrics: 'first words' }, 'b', 200).history.stamps).toEqual({
      title: { at: 200, by: 'b' },
      deleted: { at: 200, by: 'b' },
      lyrics: { at: 100, by: 'a' },
    });
  });

  it('dates an edit after the one that it replaces, whatever the clock says', () => {
    expect(merge(original, edit(original, { title: 'Later' }, 'b', 5)).title).toBe('Later');
  });

  it('brings a deleted song back on a change of content, but not of viewing', () => {
    const deleted = edit(original, { deleted: true }, 'a', 200);
    expect(merge(deleted, edit(original, { tempoBpm: 90 }, 'b', 300)).deleted).toBe(false);
    const viewing = { zoomScale: 2, scrollSpeed: 1, transpose: 3, pickedKey: 'F', capo: 2 };
    expect(merge(deleted, edit(original, viewing, 'b', 300)).deleted).toBe(true);
  });

  it('does not bring a deleted setlist back when an item is transposed', () => {
    const item = {
      id: 'i',
      type: 'song',
      songId: 's',
      songTitle: 'A',
      transpose: null,
      pickedKey: null,
      capo: null,
      note: null,
    };
    const gig = createRecord('setlists', 'id', { name: 'Gig', items: [item], deleted: true }, by('a', 1));
    const withItem = (changes) =>
      editRecord('setlists', gig, { items: [{ ...item, ...changes }] }, by('a', 2));
    expect(withItem({ transpose: 2 }).deleted).toBe(true);
    expect(withItem({ note: 'Drums start' }).deleted).toBe(false);
  });

  it('clears the picked key when the song’s key changes', () => {
    const picked = edit(original, { key: 'D', transpose: 3, pickedKey: 'F' }, 'a', 200);
    expect(picked.pickedKey).toBe('F');
    expect(edit(picked, { key: 'E' }, 'a', 300).pickedKey).toBeNull();
  });
});

describe('merging', () => {
  const conflicted = merge(
    edit(original, { lyrics: 'older' }, 'b', 200),
    edit(original, { lyrics: 'newer' }, 'c', 300),
  );

  it('keeps both sides’ changes to different fields', () => {
    const merged = merge(
      edit(original, { lyrics: 'fixed' }, 'b', 200),
      edit(original, { zoomScale: 1.2 }, 'c', 300),
    );
    expect(merged).toMatchObject({ lyrics: 'fixed', zoomScale: 1.2 });
    expect(shownNotes(merged)).toBe('');
  });

  it('puts losing lyrics into the notes', () => {
    expect(conflicted.lyrics).toBe('newer');
    expect(shownNotes(conflicted)).toBe('Conflict copy\nolder');
  });

  it('does not bring back a copy that the user removed', () => {
    expect(shownNotes(merge(edit(conflicted, { notes: '' }, 'b', 400), conflicted))).toBe('');
  });

  it('copies only the lines of losing notes that the winner lacks', () => {
    const one = edit(original, { notes: 'Count in\nSlow ending' }, 'b', 200);
    const other = edit(original, { notes: 'Count in\nCapo off' }, 'c', 300);
    expect(shownNotes(merge(one, other))).toBe('Count in\nCapo off\n\nConflict copy\nSlow ending');
  });

  it('gives one result in either order, and merging again changes nothing', () => {
    const words = fc.constantFrom('', 'one', 'two', 'one\ntwo');
    const changes = fc.record(
      { lyrics: words, notes: words, deleted: fc.boolean(), transpose: fc.nat(3) },
      { requiredKeys: [] },
    );
    const edits = fc.array(fc.tuple(changes, fc.integer({ min: 95, max: 105 })), { maxLength: 4 });
    const play = (steps, writer) =>
      steps.reduce((song, [change, now]) => edit(song, change, writer, now), original);
    const property = fc.property(edits, edits, (mine, theirs) => {
      const [one, other] = [play(mine, 'b'), play(theirs, 'c')];
      const merged = merge(one, other);
      expect(merge(other, one)).toEqual(merged);
      for (const again of [one, other, merged])
        expect(sameVersion('songs', merge(merged, again), merged)).toBe(true);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  });
});
