import { DELETION_DUE_DAYS, type Role } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { tw, type Color } from '../../shared/theme';
import { Card, Icon, Text, type IconName } from '../../shared/ui';
import { useTerms } from './terms-strings';

type Term = Parameters<ReturnType<typeof useTerms>>[0];

const ERASED_OF_ROLE: Record<Role, Term[]> = {
  customer: ['erasedPlaces'],
  driver: ['erasedDriver'],
  merchant: ['erasedShop'],
  business: ['erasedShop'],
  admin: [],
};

interface PointsProps {
  icon: IconName;
  color: Color;
  title: string;
  points: string[];
}

const Points = ({ icon, color, title, points }: PointsProps): ReactElement => (
  <Card style={tw`gap-2`}>
    <View style={tw`flex-row items-center gap-2`}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="cardTitle" role="heading" style={tw`flex-1`}>
        {title}
      </Text>
    </View>
    {points.map((point) => (
      <View key={point} style={tw`flex-row gap-2`}>
        <Text aria-hidden color="muted" style={tw`w-4.5 text-center`}>
          •
        </Text>
        <Text color="soft" style={tw`flex-1`}>
          {point}
        </Text>
      </View>
    ))}
  </Card>
);

/** What is erased, what is kept and why, and by when: for one role, or for whoever may read it. */
export function Terms({ role, dueAt }: { role?: Role; dueAt?: string }): ReactElement {
  const t = useTerms();
  const format = useFormat();
  const ofRole = role ? ERASED_OF_ROLE[role] : [...new Set(Object.values(ERASED_OF_ROLE).flat())];
  const erased: Term[] = ['erasedIdentity', ...ofRole, 'erasedWords', 'erasedBank'];
  const days = DELETION_DUE_DAYS;
  return (
    <>
      <Points
        icon="trash-2"
        color="danger"
        title={t('erased')}
        points={erased.map((term) => t(term))}
      />
      <Points
        icon="archive"
        color="price"
        title={t('kept')}
        points={[t('keptOrders'), t('keptLedger'), t('keptBackups')]}
      />
      <Points
        icon="clock"
        color="price"
        title={t('when')}
        points={[
          dueAt ? t('dueBy', { days, date: format.date(dueAt) }) : t('dueWithin', { days }),
          t('meanwhile'),
          t('afterwards'),
        ]}
      />
    </>
  );
}
