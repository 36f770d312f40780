import { shownNotes } from '@downstage/core/records';
import { expect } from 'vitest';

const WORD_FIELDS = ['lyrics', 'notes', 'items'];

/** Every text that the simulation types holds a word of its own, such as "word17". */
const wordsIn = (value) => JSON.stringify(value ?? '').match(/word\d+/g) ?? [];
const shown = (record, field) => (field === 'notes' ? shownNotes(record) : record[field]);
const latest = (edits) => Math.max(0, ...edits.map(({ at }) => at));

/** The edits that a device, the server or a message has heard of, by record id. */
export class Knowledge {
  #byId = new Map();
  of = (id) => this.#byId.get(id) ?? new Set();
  learn = (id, edits) => this.#byId.set(id, new Set([...this.of(id), ...edits]));
}

/** An account of who typed what, knowing what. It judges the outcome without using the merge. */
export function createLedger() {
  const edits = [];
  const typedOver = new Set();
  const editsOf = (id, field) => edits.filter((edit) => edit.id === id && edit.field === field);

  function expectNewestWins(record) {
    for (const field of new Set(edits.filter(({ id }) => id === record.id).map((edit) => edit.field))) {
      const all = editsOf(record.id, field);
      const newest = all.filter(({ at }) => at === latest(all)).map(({ value }) => value);
      expect(newest, `the newest edit of ${field} did not win`).toContainEqual(record[field]);
    }
  }

  function expectNoLostWords(record) {
    const kept = new Set(WORD_FIELDS.flatMap((field) => wordsIn(shown(record, field))));
    const typed = WORD_FIELDS.flatMap((field) => editsOf(record.id, field)).flatMap(({ value }) =>
      wordsIn(value),
    );
    expect(
      typed.filter((word) => !kept.has(word) && !typedOver.has(word)),
      'lost words',
    ).toEqual([]);
  }

  function expectNoFalseCopies(record) {
    const hadUnseenRival = (edit) =>
      editsOf(edit.id, edit.field).some(
        (rival) => rival !== edit && rival.at >= edit.at && !rival.knew.has(edit),
      );
    const falseCopies = record.history.copies.filter(({ key }) => {
      const [at, , field] = key.split(' ');
      return !editsOf(record.id, field).some((edit) => edit.at === Number(at) && hadUnseenRival(edit));
    });
    expect(falseCopies, 'false conflict copies').toEqual([]);
  }

  return {
    /** Notes that somebody who saw `before` and knew of some edits saved changes. Gives the new edits. */
    noteSave({ id, before, changes, knew, clock }) {
      const isContent = Object.keys(changes).some((field) => field !== 'zoomScale');
      const made = Object.entries({ ...(isContent && { deleted: false }), ...changes }).map(
        ([field, value]) => {
          const stillThere = wordsIn(value);
          for (const word of wordsIn(before && shown(before, field)))
            if (!stillThere.includes(word)) typedOver.add(word);
          const at = Math.max(clock, latest([...knew].filter((edit) => edit.field === field)) + 1);
          return { id, field, value, at, knew };
        },
      );
      edits.push(...made);
      return made;
    },

    judge(records) {
      expect(new Set(records.map(({ id }) => id)), 'missing records').toEqual(
        new Set(edits.map(({ id }) => id)),
      );
      for (const record of records) {
        expectNoLostWords(record);
        expectNoFalseCopies(record);
        expectNewestWins(record);
      }
    },
  };
}
