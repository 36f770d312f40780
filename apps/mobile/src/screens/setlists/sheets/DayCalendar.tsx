import { CORNERS, TOUCH_TARGET } from '@downstage/core/design';
import { formatDay } from '@downstage/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { IconButton, Label, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../theme';

const MONDAY = 1;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** Seven columns leave no room for more. */
const MAX_TEXT_SCALE = 1.4;

interface MonthHeaderProps {
  month: { toString: (format: string) => string };
  addMonth: (count: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => addMonth(-1)} />
        <Label variant="strong" style={styles.centred}>
          {month.toString('MMMM yyyy')}
        </Label>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => addMonth(1)} />
      </View>
      <View style={styles.row} aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Label
            key={weekday}
            variant="small"
            tone="third"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.centred}
          >
            {weekday}
          </Label>
        ))}
      </View>
    </>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

function Day({ date, state, marking, onPress }: DayProps) {
  const styles = useStyles();
  const selected = marking?.selected ?? false;
  if (!date) return null;
  return (
    <Touchable
      role="radio"
      aria-label={formatDay(date.dateString)}
      aria-checked={selected}
      style={[styles.day, state === 'today' && styles.today, selected && styles.selected]}
      onPress={() => onPress?.(date)}
    >
      <Label tone={selected ? 'onSolid' : 'main'} maxFontSizeMultiplier={MAX_TEXT_SCALE} figures>
        {date.day}
      </Label>
    </Touchable>
  );
}

/** The library's own days and arrows are too small for a thumb, so ours are handed in. */
export function DayCalendar({ day, onPick }: { day: string; onPick: (day: string) => void }) {
  return (
    <Calendar
      initialDate={day || undefined}
      markedDates={{ [day]: { selected: true } }}
      onDayPress={({ dateString }) => onPick(dateString)}
      firstDay={MONDAY}
      hideExtraDays
      theme={THEME}
      customHeader={MonthHeader}
      dayComponent={Day}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  centred: { flex: 1, textAlign: 'center' },
  day: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
  },
  today: { backgroundColor: palette.greenWash },
  selected: { backgroundColor: palette.solid },
}));
