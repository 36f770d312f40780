import { describe, expect, it } from 'vitest';
import { linesOf, planFiles, songsOf, titlesOf } from '../../../../../test/support/importPlans';

const planCsv = (content) => planFiles({ 'songs.csv': content });
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe('a spreadsheet as people save it', () => {
  const CLEAN =
    'title,artist,key,tempo,duration\nCafé Noir,The House Band,Bb,92,3:05\n"Stay, Then",Soundcheck Trio,Am,120,4:00\n';
  const separatedBy = (delimiter) => CLEAN.replace(/,(?! )/g, delimiter);
  const headed = (headings) => CLEAN.replace(/.*/, headings);

  it.each(
    Object.entries({
      'as typed': CLEAN,
      'with a byte-order mark, semicolons and decimal commas': `\ufeff${separatedBy(';').replace('92', '92,0')}`,
      'with tabs': separatedBy('\t'),
      'with bars': separatedBy('|'),
      'with a hint at the delimiter': `sep=;\n${separatedBy(';')}`,
      'with Windows line ends': CLEAN.replaceAll('\n', '\r\n'),
      'with lone carriage returns': CLEAN.replaceAll('\n', '\r'),
      'as UTF-16': utf16(CLEAN),
      'as big-endian UTF-16': utf16(CLEAN).swap16(),
      'with spaces before its cells': separatedBy(', ').replaceAll('\n', '\n '),
      'under a page title, among empty rows': `Songs,,\n,,\n${CLEAN.replaceAll('\n', '\n,,\n\n')}`,
      'under facts about the gig': `Band:,The House Band,Time:,20:00\n${CLEAN}`,
      'with other words for its headings': headed('Song,Band,KEY,BPM,Length'),
      'with headings run together': headed('SongName,ArtistName,song_key,Tempo,SongLength'),
      'with units in its headings': headed('Song Title*,Artist(s),Key,Tempo (BPM),duration_sec'),
      'with German headings': headed('Titel,Künstler,Tonart,Tempo,Länge'),
      'with a delimiter after each row': CLEAN.replaceAll('\n', ',\n'),
      'inside a code fence': `\`\`\`csv\n${CLEAN}\`\`\`\n`,
      'ending in Ctrl-Z': `${CLEAN}\x1a`,
    }),
  )('reads the same %s', (_, content) => {
    const plan = planCsv(content);
    expect(songsOf(plan)).toMatchObject([
      { title: 'Café Noir', artist: 'The House Band', key: 'Bb', tempoBpm: 92, durationSec: 185 },
      { title: 'Stay, Then', artist: 'Soundcheck Trio', key: 'Am', tempoBpm: 120, durationSec: 240 },
    ]);
    expect(plan).toMatchObject({ errors: [], warnings: [], skipped: [] });
  });

  it('is read as a table when it is saved as .txt', () => {
    expect(titlesOf(planFiles({ 'songs.txt': utf16(separatedBy('\t')) }))).toEqual([
      'Café Noir',
      'Stay, Then',
    ]);
  });
});

describe('rows', () => {
  it('are named by the line on which they start', () => {
    const plan = planCsv(
      'title,lyrics\nTin Roof,"[G]rain\n[C]again, ""she said""\nand again"\n\n,"no\nname"\n',
    );
    expect(songsOf(plan)).toMatchObject([{ lyrics: '[G]rain\n[C]again, "she said"\nand again' }]);
    expect(plan.errors).toEqual([{ file: 'songs.csv', line: 6, message: 'This row has no title.' }]);
  });

  it('keep their lines and words in a file of several megabytes', () => {
    const lyrics = `${'la '.repeat(500)}\n"oh"`;
    const rows = Array.from(
      { length: 2000 },
      (_, index) => `Song ${index},"${lyrics.replaceAll('"', '""')}"\n`,
    );
    const plan = planCsv(`title,lyrics\n${rows.join('')},no name`);
    expect(songsOf(plan).filter((song) => song.lyrics === lyrics)).toHaveLength(2000);
    expect(linesOf(plan.errors)).toEqual([4002]);
  });

  it('have chords above words converted', () => {
    expect(songsOf(planCsv('title,lyrics\nTin Roof,"     Am   C\nRain came down"'))[0].lyrics).toBe(
      'Rain [Am]came [C]down',
    );
  });

  it('are skipped when they are totals or repeated headings', () => {
    const plan = planCsv('title,length\nTin Roof,3:00\ntitle,length\nTotal Strangers,4:00\nTotal,7:00\n');
    expect(titlesOf(plan)).toEqual(['Tin Roof', 'Total Strangers']);
    expect(linesOf(plan.skipped)).toEqual([3, 5]);
  });

  it('keep their commas in a list of titles alone', () => {
    expect(titlesOf(planCsv('Title\nStay, Then\nTin Roof\n'))).toEqual(['Stay, Then', 'Tin Roof']);
  });

  it('are refused when a bare comma shifts their cells, and keep a cell that merely lacks a heading', () => {
    const plan = planCsv(
      'title,artist,key\nStay, Then,Soundcheck Trio,Am\nTin Roof,The House Band,G,encore\n',
    );
    expect(plan.errors).toMatchObject([{ line: 2, message: expect.stringContaining('more cells') }]);
    expect(songsOf(plan)).toMatchObject([{ title: 'Tin Roof', key: 'G', notes: 'encore' }]);
    expect(linesOf(plan.warnings)).toEqual([3]);
  });

  it('keep a quotation that only begins a cell', () => {
    const plan = planCsv('title,lyrics\n"Tin Roof" (live),"one, ""two"" three\n""four"" five"\nSpare Key,\n');
    expect(songsOf(plan)).toMatchObject([
      { title: '"Tin Roof" (live)', lyrics: 'one, "two" three\n"four" five' },
      { title: 'Spare Key' },
    ]);
  });

  it('with a NUL cost only themselves', () => {
    const plan = planCsv('title\nA\0\nTin Roof\n');
    expect([titlesOf(plan), linesOf(plan.errors)]).toEqual([['Tin Roof'], [2]]);
  });

  it('name the lines that an unclosed quotation mark swallows', () => {
    const plan = planCsv('title,key\nTin Roof,G\n"Stay,Am\nSpare Key,C\n');
    expect(titlesOf(plan)).toEqual(['Tin Roof']);
    expect(plan.errors).toMatchObject([{ line: 3, message: expect.stringContaining('lines 3 to 4') }]);
  });

  it('with unreadable letters are errors that say how to save the file', () => {
    const plan = planCsv(
      Buffer.from('title,artist\r\nTin Roof,The House Band\r\nCafé Noir,The House Band\r\n', 'latin1'),
    );
    expect(titlesOf(plan)).toEqual(['Tin Roof']);
    expect(plan.errors).toMatchObject([{ line: 3, message: expect.stringContaining('CSV UTF-8') }]);
  });
});
