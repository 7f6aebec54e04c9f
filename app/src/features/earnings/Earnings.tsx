import { formatVietnamTime, vietnamMoment, type EarningsPeriod } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Card, ChoiceGroup, Divider, Fact, Page, Pending, Tap, Text } from '../../shared/ui';
import { useEarningsQuery } from './api';
import { useStrings } from './strings';

const SPANS = ['days', 'weeks'] as const;
type Span = (typeof SPANS)[number];

const BAR_HEIGHT = 120;
const STUB_HEIGHT = 4;

function Periods({ span, periods }: { span: Span; periods: EarningsPeriod[] }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const { money, date } = useFormat();
  const [ago, setAgo] = useState(0);
  const shown = periods[ago]!;
  const best = Math.max(1, ...periods.map(({ totalVnd }) => totalVnd));
  const nameOf = (period: EarningsPeriod): string => {
    if (period === periods[0]) return t(span === 'days' ? 'today' : 'thisWeek');
    const start = date(vietnamMoment(period.date));
    return span === 'days' ? start : t('weekOf', { date: start });
  };
  return (
    <>
      <View style={tw`gap-1 rounded-3xl bg-navy p-5`}>
        <Text variant="overline" color="pale">
          {nameOf(shown)}
        </Text>
        <Text variant="amount" color="white">
          {money(shown.totalVnd)}
        </Text>
        <Text color="pale">{t('jobs', { count: shown.jobs })}</Text>
      </View>
      <Card style={tw`px-2`}>
        <View role="radiogroup" aria-label={t(span)} style={tw`flex-row-reverse`}>
          {periods.map((period, index) => (
            <Tap
              key={period.date}
              role="radio"
              aria-checked={index === ago}
              aria-label={`${nameOf(period)}: ${money(period.totalVnd)}`}
              onPress={() => setAgo(index)}
              style={tw`flex-1 items-center gap-2`}
            >
              <View style={[tw`justify-end`, { height: BAR_HEIGHT }]}>
                <View
                  style={[
                    tw`w-7 rounded-lg ${index === ago ? 'bg-primary' : 'bg-pale'}`,
                    { height: Math.max(STUB_HEIGHT, (BAR_HEIGHT * period.totalVnd) / best) },
                  ]}
                />
              </View>
              <Text variant="caption" color={index === ago ? 'price' : 'muted'}>
                {formatVietnamTime(vietnamMoment(period.date), 'dd/MM')}
              </Text>
            </Tap>
          ))}
        </View>
      </Card>
      <Card>
        <Fact label={common('cash')} value={money(shown.cashVnd)} />
        <Fact label={common('wallet')} value={money(shown.walletVnd)} />
        <Fact label={t('passFees')} value={money(-shown.passFeesVnd)} />
        <Divider />
        <Fact strong label={t('afterFees')} value={money(shown.totalVnd - shown.passFeesVnd)} />
      </Card>
    </>
  );
}

export function Earnings(): ReactElement {
  const t = useStrings();
  const query = useEarningsQuery();
  const [span, setSpan] = useState<Span>('days');
  const options = SPANS.map((value) => ({ value, label: t(value) }));
  return (
    <Page
      title={t('earnings')}
      header={<ChoiceGroup label={t('period')} options={options} value={span} onChange={setSpan} />}
    >
      {query.data ? (
        <Periods key={span} span={span} periods={query.data[span]} />
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}
