import { useMatchingLine } from '@downstage/client/songs';

/** The line of a song's lyrics that a search found. */
export function MatchingLine({ songId, query }: { songId: string; query: string }) {
  const { text, busy } = useMatchingLine(songId, query);
  return (
    <bdi aria-busy={busy} className="green">
      {text}
    </bdi>
  );
}
