import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's index would also bring its agenda, timeline and lists.
import Calendar from 'react-native-calendars/src/calendar';
import { tw } from '../theme';
import { IconButton, Tap, Text } from '../ui';
import { useBookingLabels } from './labels';
import { useBookingWords } from './strings';

export interface DayMark {
  selected?: boolean;
  /** Puts a dot under the day. */
  marked?: boolean;
  disabled?: boolean;
}

export interface MonthGridProps {
  /** A date in the month that shows first. */
  opensOn: string;
  marks: Record<string, DayMark>;
  /** The first day that can be chosen without a mark. Without it, only marked days can. */
  freeFrom?: string;
  onPick: (date: string) => void;
}

interface DayProps {
  date?: DateData;
  marking?: DayMark;
  state?: string;
  onPress?: (date?: DateData) => void;
}

function Day({ date, marking, state, onPress }: DayProps): ReactElement {
  const { day } = useBookingLabels();
  const { selected = false, marked } = marking ?? {};
  const disabled = marking ? Boolean(marking.disabled) : state === 'disabled';
  return (
    <Tap
      role="checkbox"
      aria-label={date && day(date.dateString)}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      style={[tw`items-center justify-center rounded-full`, selected && tw`bg-primary`]}
    >
      <Text
        variant={disabled ? 'body' : 'label'}
        color={selected ? 'white' : disabled ? 'disabled' : 'ink'}
      >
        {date?.day}
      </Text>
      {marked && (
        <View
          style={tw`absolute bottom-1.5 h-1 w-1 rounded-full ${selected ? 'bg-white' : 'bg-primary'}`}
        />
      )}
    </Tap>
  );
}

function Header({
  month,
  addMonth,
}: {
  month: Date;
  addMonth: (count: number) => void;
}): ReactElement {
  const words = useBookingWords();
  return (
    <View>
      <View style={tw`flex-row items-center justify-between`}>
        <IconButton icon="chevron-left" label={words('earlier')} onPress={() => addMonth(-1)} />
        <Text variant="cardTitle">{`${words('months').split(',')[month.getMonth()]}, ${month.getFullYear()}`}</Text>
        <IconButton icon="chevron-right" label={words('later')} onPress={() => addMonth(1)} />
      </View>
      <View style={tw`flex-row py-1`}>
        {words('weekdays')
          .split(',')
          .map((weekday) => (
            <Text key={weekday} variant="caption" color="muted" style={tw`flex-1 text-center`}>
              {weekday}
            </Text>
          ))}
      </View>
    </View>
  );
}

const THEME = { weekVerticalMargin: 0 };

export default function MonthGrid({
  opensOn,
  marks,
  freeFrom,
  onPick,
}: MonthGridProps): ReactElement {
  return (
    <Calendar
      current={opensOn}
      firstDay={1}
      hideExtraDays
      minDate={freeFrom}
      allowSelectionOutOfRange
      disabledByDefault={!freeFrom}
      markedDates={marks}
      dayComponent={Day}
      customHeader={Header}
      theme={THEME}
      style={tw`pl-0 pr-0`}
      onDayPress={({ dateString }) => onPick(dateString)}
    />
  );
}
