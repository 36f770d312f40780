import { useClient } from '@downstage/client';
import { saveSongLengths } from '@downstage/client/setlists';
import { GAPS } from '@downstage/core/design';
import type { MeasuredLength } from '@downstage/core/stage';
import { countOf } from '@downstage/core/text';
import { formatLength } from '@downstage/core/time';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Glyph, Label, Sheet, Touchable } from '../../../components/ui';

interface LengthsSheetProps {
  /** Null until the player leaves the stage. */
  lengths: MeasuredLength[] | null;
  onDone: () => void;
}

/** Offers the times that the stage measured as lengths for songs that have none. */
export function LengthsSheet({ lengths, onDone }: LengthsSheetProps) {
  const client = useClient();
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const [isAnswered, setAnswered] = useState(false);
  if (!lengths) return null;

  const chosen = lengths.filter(({ songId }) => !leftOut[songId]);
  const count = countOf(chosen.length, 'length');
  const close = () => setAnswered(true);

  async function save() {
    const bySong = Object.fromEntries(chosen.map(({ songId, durationSec }) => [songId, durationSec]));
    if (!(await client.notices.attempt(saveSongLengths(client, bySong)))) return;
    client.notices.show(`Saved ${count}`);
    close();
  }

  return (
    <Sheet
      visible={!isAnswered}
      title="Keep these times?"
      onClose={close}
      onHidden={onDone}
      footer={
        <>
          <Button
            kind="solid"
            label={`Save ${count}`}
            disabled={chosen.length === 0}
            onPress={() => void save()}
          />
          <Button kind="plain" label="Don’t save" onPress={close} />
        </>
      }
    >
      <Label tone="second">
        This is how long each untimed song was on screen. With a length, it counts in your totals.
      </Label>
      <View>
        {lengths.map(({ songId, title, durationSec }) => (
          <Touchable
            key={songId}
            role="checkbox"
            aria-checked={!leftOut[songId]}
            onPress={() => setLeftOut({ ...leftOut, [songId]: !leftOut[songId] })}
            style={styles.row}
          >
            <Glyph
              icon={leftOut[songId] ? Circle : CircleCheck}
              size={22}
              tone={leftOut[songId] ? 'third' : 'green'}
            />
            <Label variant="strong" numberOfLines={2} style={styles.title}>
              {title}
            </Label>
            <Label variant="strong" tone="second" figures>
              {formatLength(durationSec)}
            </Label>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: GAPS.medium },
  title: { flex: 1 },
});
