import type { AttachmentKind } from '../records';

export type FileKind = 'sheet' | 'chart' | AttachmentKind;

export const IMPORT_EXTENSIONS: Record<FileKind, string[]> = {
  chart: ['.cho', '.chopro', '.chordpro', '.pro', '.crd', '.onsong', '.txt'],
  sheet: ['.csv', '.tsv'],
  pdf: ['.pdf'],
  mp3: ['.mp3'],
};

export const IMPORT_CHOICES: { kind: FileKind; title: string; hint: string }[] = [
  { kind: 'chart', title: 'Chord charts', hint: 'ChordPro, OnSong or text, many at once' },
  { kind: 'sheet', title: 'Spreadsheet', hint: 'A CSV file with a row for each song' },
  { kind: 'pdf', title: 'PDF', hint: 'Each file becomes a song' },
  { kind: 'mp3', title: 'MP3', hint: 'Each joins the song of the same name' },
];

const FILE_KINDS = Object.keys(IMPORT_EXTENSIONS) as FileKind[];
const WORKBOOKS = ['.xlsx', '.xlsm', '.xlsb', '.xls', '.ods', '.numbers', '.gsheet'];
const DOCUMENTS = ['.docx', '.doc', '.odt', '.pages', '.rtf', '.gdoc'];

export const SAVE_AS_CSV =
  'This is a workbook. In your spreadsheet program, choose Save As or Export, pick “CSV UTF-8”, and import that file.';
export const SAVE_AS_TEXT =
  'This is a formatted document. Save it as plain text (.txt, UTF-8) or as a PDF, and import that file.';

const extensionOf = (name: string) => /\.[a-z0-9]+$/i.exec(name)?.[0].toLowerCase() ?? '';

export const fileKindOf = (name: string): FileKind | null =>
  FILE_KINDS.find((kind) => IMPORT_EXTENSIONS[kind].includes(extensionOf(name))) ?? null;

export function whyNotImportable(name: string): string {
  const extension = extensionOf(name);
  if (WORKBOOKS.includes(extension)) return SAVE_AS_CSV;
  if (DOCUMENTS.includes(extension)) return SAVE_AS_TEXT;
  if (extension === '.zip') return 'This is an archive. Unpack it, and import the files inside.';
  return `This kind of file cannot be imported. These can: ${Object.values(IMPORT_EXTENSIONS).flat().join(', ')}.`;
}

/** A file's name without its extension. Some systems store accents apart from their letters. */
export function stemOf(name: string): string {
  const stem = name.slice(0, name.length - extensionOf(name).length).trim();
  // Notepad saves "Harbour.cho" as "Harbour.cho.txt".
  return fileKindOf(stem) ? stemOf(stem) : (stem || name).normalize('NFC');
}
