import { expect, it } from 'vitest';
import { fileProblem, formatSize, kindOfFile } from '.';

const bytes = (text) => Buffer.from(text, 'latin1');

it.each([
  ['a tagged MP3', 'ID3\x04\x00', 'mp3'],
  ['a bare MP3', '\xff\xfb\x90\x00', 'mp3'],
  ['a padded MP3', '\0\0\0\xff\xf3\x40\x00', 'mp3'],
  ['a PDF', '%PDF-1.7', 'pdf'],
  ['a PDF after a byte order mark', '\xef\xbb\xbf\n%PDF-1.4', 'pdf'],
  ['a JPEG', '\xff\xd8\xff\xe0', null],
  ['UTF-16 text', '\xff\xfeN\x00', null],
  ['AAC audio', '\xff\xf1\x50\x80', null],
  ['an empty file', '', null],
])('judges %s by its content', (_, head, kind) => {
  expect(kindOfFile(bytes(head))).toBe(kind);
});

it('takes exactly 50 MB and refuses a byte more, or the wrong type', () => {
  expect(fileProblem('pdf', 50 * 2 ** 20, bytes('%PDF-'))).toBeNull();
  expect(fileProblem('pdf', 50 * 2 ** 20 + 1, bytes('%PDF-'))).toBe('File too large');
  expect(fileProblem('mp3', 5, bytes('%PDF-'))).toBe('This file is not an MP3.');
});

it('writes sizes', () => {
  expect([10, 4.2 * 2 ** 20, 50 * 2 ** 20].map(formatSize)).toEqual(['1 KB', '4.2 MB', '50 MB']);
});
