import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { formatDay } from '@downstage/core/time';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Glyph, IconButton, Label, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../theme';
import { DayCalendar } from './DayCalendar';

/** A day that is picked from a calendar. `value` is YYYY-MM-DD, or empty. */
export function DateField({ value, onChangeText }: { value: string; onChangeText: (day: string) => void }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const shown = value ? formatDay(value) : 'Pick a date';

  function toggle() {
    Keyboard.dismiss();
    setOpen(!isOpen);
  }

  function pick(day: string) {
    onChangeText(day);
    setOpen(false);
  }

  return (
    <View style={styles.field}>
      <Label variant="label" tone="second" aria-hidden>
        Date
      </Label>
      <View style={styles.box}>
        <Touchable
          aria-label={`Date: ${shown}`}
          aria-expanded={isOpen}
          style={styles.opener}
          onPress={toggle}
        >
          <Glyph icon={CalendarIcon} size={18} tone="second" />
          <Label tone={value ? 'main' : 'third'}>{shown}</Label>
        </Touchable>
        {value !== '' && <IconButton icon={X} label="Clear date" tone="third" onPress={() => pick('')} />}
      </View>
      {isOpen && <DayCalendar day={value} onPick={pick} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  box: { flexDirection: 'row', borderWidth: 1, borderColor: palette.outline, borderRadius: CORNERS.field },
  opener: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.small,
    paddingHorizontal: GAPS.medium,
  },
}));
