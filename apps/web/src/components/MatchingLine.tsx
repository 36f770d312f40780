import { useMatchingLine } from '@downstage/client/songs';

/** The line of a song's lyrics that a search found. */
export function MatchingLine({ songId, query }: { songId: string; query: string }) {
  const line = useMatchingLine(songId, query);
  return (
    <bdi aria-busy={line === null} className="green">
      {line ? `“${line}”` : '…'}
    </bdi>
  );
}
