import type { Offering } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBookingLabels } from '../../shared/bookings';
import { useCommon } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { tw } from '../../shared/theme';
import {
  Button,
  Card,
  ConfirmDialog,
  IconButton,
  List,
  Page,
  Row,
  ServiceMark,
} from '../../shared/ui';
import { useDeleteOfferingMutation, useOwnOfferingsQuery } from './api';
import { OfferingDialog } from './OfferingDialog';
import { useStrings } from './strings';

export function Offerings(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const stack = useStack();
  const { price } = useBookingLabels();
  const query = useOwnOfferingsQuery();
  const [remove] = useDeleteOfferingMutation();
  const [editing, setEditing] = useState<{ offering?: Offering }>();
  const [deleting, setDeleting] = useState<Offering>();
  const card = (offering: Offering): ReactElement => (
    <Card style={tw`gap-1 pt-2`}>
      <Row
        left={<ServiceMark type={offering.type} />}
        title={offering.title}
        detail={price(offering)}
      />
      <View style={tw`flex-row items-center gap-1`}>
        <Button
          compact
          variant="soft"
          icon="calendar"
          label={t('slots')}
          style={tw`flex-1`}
          onPress={() => stack.navigate('OfferingSlots', { offeringId: offering.id })}
        />
        <IconButton
          icon="edit-2"
          label={t('editNamed', { name: offering.title })}
          onPress={() => setEditing({ offering })}
        />
        <IconButton
          icon="trash-2"
          color="danger"
          label={t('deleteNamed', { name: offering.title })}
          onPress={() => setDeleting(offering)}
        />
      </View>
    </Card>
  );
  return (
    <Page
      title={t('offerings')}
      scroll={false}
      action={
        <Button
          compact
          needsConnection
          icon="plus"
          label={t('add')}
          onPress={() => setEditing({})}
        />
      }
    >
      <List
        query={query}
        renderItem={card}
        empty={{ icon: 'tag', title: t('noOfferings'), hint: t('noOfferingsHint') }}
      />
      {editing && <OfferingDialog {...editing} onClose={() => setEditing(undefined)} />}
      {deleting && (
        <ConfirmDialog
          danger
          title={t('deleteTitle', { name: deleting.title })}
          message={t('deleteMessage')}
          confirmLabel={common('delete')}
          onConfirm={() => remove({ offeringId: deleting.id }).unwrap()}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Page>
  );
}
