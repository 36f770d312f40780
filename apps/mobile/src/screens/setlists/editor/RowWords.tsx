import { CORNERS, GAPS } from '@downstage/core/design';
import type { BreakOutline, RowOutline, SongOutline } from '@downstage/core/setlists';
import Coffee from 'lucide-react-native/icons/coffee';
import { View } from 'react-native';
import { Glyph, Label } from '../../../components/ui';
import { themedStyles } from '../../../theme';

function Times({ type, length, startsAt }: RowOutline) {
  const styles = useStyles();
  return (
    <View style={styles.times}>
      {length ? (
        <Label variant="hint" tone="second" figures>
          {length}
        </Label>
      ) : (
        type === 'song' && (
          <Label variant="small" tone="amber">
            No length
          </Label>
        )
      )}
      {startsAt && (
        <Label variant="small" tone="third" figures>
          at {startsAt}
        </Label>
      )}
    </View>
  );
}

export function SongWords(row: SongOutline) {
  const styles = useStyles();
  const { number, title, playedKey, isOwnKey, details, note } = row;
  return (
    <>
      <Label variant="hint" tone="third" figures style={styles.number}>
        {number}
      </Label>
      <View style={styles.words}>
        <Label variant="strong" numberOfLines={2} style={styles.title} testID="row-title">
          {title}
        </Label>
        {!!(playedKey || details) && (
          <View style={styles.details}>
            {playedKey && (
              <View style={[styles.key, isOwnKey && styles.ownKey]}>
                <Label
                  variant="label"
                  tone={isOwnKey ? 'onSolid' : 'second'}
                  aria-label={`Key ${playedKey}${isOwnKey ? ', this setlist only' : ''}`}
                  testID="row-key"
                >
                  {playedKey}
                </Label>
              </View>
            )}
            <Label variant="small" tone="third" numberOfLines={1} style={styles.shrinking}>
              {details}
            </Label>
          </View>
        )}
        {!!note && (
          <Label variant="small" tone="green" numberOfLines={3}>
            {note}
          </Label>
        )}
      </View>
      <Times {...row} />
    </>
  );
}

export function BreakWords(row: BreakOutline) {
  const styles = useStyles();
  return (
    <>
      <Glyph icon={Coffee} size={18} tone="second" />
      <Label variant="strong" tone="second" numberOfLines={2} style={styles.words} testID="row-title">
        {row.title}
      </Label>
      <Times {...row} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  words: { flex: 1, gap: GAPS.hair },
  number: { minWidth: 18, textAlign: 'center' },
  title: { textAlign: 'left' },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  key: { paddingHorizontal: 6, borderRadius: CORNERS.tag, backgroundColor: palette.strongFill },
  ownKey: { backgroundColor: palette.solid },
  times: { alignItems: 'flex-end' },
}));
