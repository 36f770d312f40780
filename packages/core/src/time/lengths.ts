export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** A song's length, as 3:30 or 60:00. */
export const formatLength = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${twoDigits(Math.floor(seconds % 60))}`;

/** A setlist's length, as 0:07:30. */
export const formatTotal = (seconds: number) =>
  `${Math.floor(seconds / 3600)}:${formatLength(seconds % 3600).padStart(5, '0')}`;

/** Seconds from "210", "3:30" or "0:03:30", or null when the text is none of those. */
export function parseLength(text: string): number | null {
  const trimmed = text.trim();
  if (!/^\d{1,6}(:[0-5]\d){0,2}$/.test(trimmed)) return null;
  return trimmed.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}
