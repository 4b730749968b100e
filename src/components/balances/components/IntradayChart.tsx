import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account, Movement } from '../../../../domain';
import { useServices } from '../../../hooks/useServices';
import { useFormat } from '../../../i18n';
import { getServerTime } from '../../../services/serverTime';
import { AppText, LoadingState } from '../../ui';
import { buildBalanceSeries, type BalancePoint } from '../utils/balanceSeries';
import { CHART_HEIGHT, StepChart } from './StepChart';

interface IntradayChartProps {
  account: Account;
  movements: Movement[] | undefined;
}

export function IntradayChart({
  account,
  movements,
}: IntradayChartProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices().device;
  const { formatMoney } = useFormat();
  const [width, setWidth] = useState(0);
  const series = useMemo(
    () =>
      movements &&
      buildBalanceSeries(
        movements,
        account.ledgerBalance,
        getServerTime(clock)
      ),
    [movements, account.ledgerBalance, clock]
  );

  function formatBalance({ balance }: BalancePoint): string {
    return formatMoney({ amount: balance, currency: account.currency });
  }

  if (series === undefined) {
    return <LoadingState isCompact />;
  }
  if (series === null) {
    return <AppText tone="quiet">{t('balances.notReported')}</AppText>;
  }
  const description = t('intraday.chartDescription', {
    opening: formatBalance(series.opening),
    lowest: formatBalance(series.lowest),
    highest: formatBalance(series.highest),
    latest: formatBalance(series.latest),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <StepChart series={series} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
});
