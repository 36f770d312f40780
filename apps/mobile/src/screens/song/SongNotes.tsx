import { GAPS } from '@downstage/core/design';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Label } from '../../components/ui';

const FOLDED_LINES = 4;
const FOLDED_CHARACTERS = 160;

/** Long notes start folded, so that a conflict copy does not push the song off the screen. */
export function SongNotes({ notes }: { notes: string }) {
  const [unfolded, setUnfolded] = useState(false);
  const isLong = notes.length > FOLDED_CHARACTERS || notes.split('\n').length > FOLDED_LINES;
  return (
    <Card style={styles.card}>
      <Label variant="kicker" tone="third" role="heading">
        Notes
      </Label>
      <Label selectable tone="second" numberOfLines={isLong && !unfolded ? FOLDED_LINES : undefined}>
        {notes}
      </Label>
      {isLong && (
        <Button
          kind="plain"
          label={unfolded ? 'Show less' : 'Show all'}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAPS.tight },
  toggle: { alignSelf: 'flex-start', marginLeft: -GAPS.medium, marginBottom: -GAPS.medium },
});
