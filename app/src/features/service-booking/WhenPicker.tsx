import { isBookedByDates, vietnamDate } from '@multiservice/domain';
import { useMemo, type ReactElement } from 'react';
import { DayPicker, useBookingLabels } from '../../shared/bookings';
import { Callout, ChoiceGroup, Text } from '../../shared/ui';
import { afterTapOn, marksOf, placesLeft, type Bookable, type Choice } from './choice';
import { useStrings } from './strings';

interface Props {
  offering: Bookable;
  choice: Choice;
  onChange: (change: (choice: Choice) => Choice) => void;
}

export function WhenPicker({ offering, choice, onChange }: Props): ReactElement {
  const t = useStrings();
  const { hours } = useBookingLabels();
  const marks = useMemo(() => marksOf(offering, choice), [offering, choice]);
  const byDates = isBookedByDates(offering.type);
  const [first] = offering.slots;
  if (!first) return <Callout tone="warning" text={t('noSlots')} />;
  const times = offering.slots
    .filter(({ start }) => !byDates && vietnamDate(start) === choice.startDate)
    .map((slot) => {
      const [label, disabled] = [hours(slot.start, slot.end), !placesLeft(slot)];
      return { value: slot.id, label: disabled ? t('full', { hours: label }) : label, disabled };
    });
  return (
    <>
      <Text variant="cardTitle">{t(byDates ? 'chooseDates' : 'chooseDate')}</Text>
      <DayPicker
        opensOn={vietnamDate(first.start)}
        marks={marks}
        onPick={(date) => onChange((last) => afterTapOn(date, offering, last))}
      />
      {times.length > 0 && (
        <ChoiceGroup
          label={t('time')}
          options={times}
          value={choice.slotId}
          onChange={(slotId) => onChange((last) => ({ ...last, slotId }))}
        />
      )}
    </>
  );
}
