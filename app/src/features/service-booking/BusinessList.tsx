import { kmBetween, type LatLng, type ListedOffering } from '@multiservice/domain';
import { useMemo, type ReactElement } from 'react';
import { useBookingLabels, useOpenOfferingsInfiniteQuery } from '../../shared/bookings';
import { useWhereabouts } from '../../shared/device';
import { useCommon, useFormat } from '../../shared/i18n';
import { useParams, useStack } from '../../shared/routes';
import { SERVICE_ICONS } from '../../shared/services';
import { gradients, tw } from '../../shared/theme';
import { Badge, Card, Divider, itemsOf, List, Page, Row, ServiceMark } from '../../shared/ui';
import { useStrings } from './strings';

type Business = ListedOffering['business'] &
  Pick<ListedOffering, 'id' | 'type'> & { offerings: ListedOffering[] };

function byBusiness(listed: ListedOffering[]): Business[] {
  const businesses = new Map<string, Business>();
  for (const offering of listed) {
    const { businessId: id, business, type } = offering;
    if (!businesses.has(id)) businesses.set(id, { ...business, id, type, offerings: [] });
    businesses.get(id)!.offerings.push(offering);
  }
  return [...businesses.values()];
}

function BusinessCard({ business, near }: { business: Business; near?: LatLng }): ReactElement {
  const stack = useStack();
  const { distance } = useFormat();
  const { price } = useBookingLabels();
  return (
    <Card style={tw`gap-1 py-2`}>
      <Row
        left={<ServiceMark type={business.type} />}
        title={business.name}
        detail={business.premises.address}
        right={
          near && (
            <Badge label={distance(kmBetween(near, business.premises))} style={tw`self-center`} />
          )
        }
      />
      <Divider />
      {business.offerings.map((offering) => (
        <Row
          key={offering.id}
          color="price"
          title={offering.title}
          detail={price(offering)}
          onPress={() => stack.navigate('OfferingDetail', { offeringId: offering.id })}
        />
      ))}
    </Card>
  );
}

export function BusinessList(): ReactElement {
  const { type } = useParams<'BusinessList'>();
  const t = useStrings();
  const common = useCommon();
  const { status, position } = useWhereabouts({ ask: true });
  const near = status === 'found' ? position : undefined;
  const query = useOpenOfferingsInfiniteQuery({ type, ...near });
  const businesses = useMemo(() => byBusiness(itemsOf(query.data)), [query.data]);
  return (
    <Page title={common(type)} gradient={gradients[type]} scroll={false}>
      <List
        query={{ ...query, currentData: query.data && businesses }}
        renderItem={(business) => <BusinessCard business={business} near={near} />}
        empty={{ icon: SERVICE_ICONS[type], title: t('noneOpen'), hint: t('noneOpenHint') }}
      />
    </Page>
  );
}
