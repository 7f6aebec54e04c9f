import { shiftDate, vietnamDate, type ReplyOf, type routes, type Slot } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DayPicker, useBookingLabels, useOfferingQuery, type DayMark } from '../../shared/bookings';
import { useFormat } from '../../shared/i18n';
import { useParams } from '../../shared/routes';
import { tw } from '../../shared/theme';
import {
  Button,
  Card,
  Chip,
  IconButton,
  Page,
  Pending,
  Row,
  Text,
  useShowError,
} from '../../shared/ui';
import { useDeleteSlotMutation } from './api';
import { OpenSlotsDialog, ResizeSlotDialog } from './SlotDialogs';
import { useStrings } from './strings';

const QUICK_SPANS = [7, 30];

function SlotRow({ slot }: { slot: Slot }): ReactElement {
  const t = useStrings();
  const { date } = useFormat();
  const { hours } = useBookingLabels();
  const showError = useShowError();
  const [remove] = useDeleteSlotMutation();
  const [resizing, setResizing] = useState(false);
  const name = `${date(slot.start)}, ${hours(slot.start, slot.end)}`;
  return (
    <Card style={tw`flex-row items-center gap-0 py-1 pr-1`}>
      <Row
        title={name}
        detail={t('taken', { booked: slot.booked, capacity: slot.capacity })}
        style={tw`flex-1`}
      />
      <IconButton
        icon="edit-2"
        label={t('editNamed', { name })}
        onPress={() => setResizing(true)}
      />
      <IconButton
        icon="trash-2"
        color="danger"
        label={t('deleteNamed', { name })}
        onPress={() => void remove({ slotId: slot.id }).unwrap().catch(showError)}
      />
      {resizing && <ResizeSlotDialog slot={slot} title={name} onClose={() => setResizing(false)} />}
    </Card>
  );
}

function SlotPlanner({ offering }: { offering: ReplyOf<typeof routes.offering> }): ReactElement {
  const t = useStrings();
  const [dates, setDates] = useState<string[]>([]);
  const [opening, setOpening] = useState(false);
  const { today, slots } = offering;
  const marks: Record<string, DayMark> = {};
  for (const { start } of slots) marks[vietnamDate(start)] = { marked: true };
  for (const date of dates) marks[date] = { ...marks[date], selected: true };
  const toggle = (date: string): void =>
    setDates((last) =>
      last.includes(date) ? last.filter((other) => other !== date) : [...last, date],
    );
  const chooseNext = (length: number): void =>
    setDates(Array.from({ length }, (_, index) => shiftDate(today, index + 1)));
  return (
    <Page
      title={offering.title}
      footer={
        <Button
          needsConnection
          label={t('openSlots')}
          disabled={dates.length === 0}
          onPress={() => setOpening(true)}
        />
      }
    >
      <Text color="soft">{t('chooseDays')}</Text>
      <DayPicker opensOn={today} freeFrom={today} marks={marks} onPick={toggle} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {QUICK_SPANS.map((count) => (
          <Chip key={count} label={t('nextDays', { count })} onPress={() => chooseNext(count)} />
        ))}
        {dates.length > 0 && <Chip label={t('clear')} onPress={() => setDates([])} />}
      </View>
      {slots
        .filter(({ start }) => dates.includes(vietnamDate(start)))
        .map((slot) => (
          <SlotRow key={slot.id} slot={slot} />
        ))}
      {opening && (
        <OpenSlotsDialog offering={offering} dates={dates} onClose={() => setOpening(false)} />
      )}
    </Page>
  );
}

export function OfferingSlots(): ReactElement {
  const t = useStrings();
  const query = useOfferingQuery(useParams<'OfferingSlots'>());
  if (query.currentData) return <SlotPlanner offering={query.currentData} />;
  return (
    <Page title={t('slots')}>
      <Pending query={query} />
    </Page>
  );
}
