import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { useMember } from '../../../hooks/useMember';
import { useFormat } from '../../../i18n';
import { colors, fonts } from '../../../theme';
import type { BalanceSeries } from '../utils/balanceSeries';
import { buildTimeAxis, buildValueAxis, scaleValue } from '../utils/chartAxes';

interface StepChartProps {
  series: BalanceSeries;
  width: number;
}

export const CHART_HEIGHT = 220;

const MARGIN = { top: 10, right: 18, bottom: 26, label: 8 };
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_STYLE = {
  fill: colors.quietText,
  fontFamily: fonts.regular,
  fontSize: 12,
};

export function StepChart({ series, width }: StepChartProps): ReactElement {
  const { timeZone } = useMember().organization;
  const { formatNumber, formatTime } = useFormat();
  const { points, opening, latest, lowest, highest } = series;
  const valueAxis = buildValueAxis(lowest.value, highest.value);
  const timeAxis = buildTimeAxis(opening.time, latest.time);

  const labelLength = Math.max(
    ...valueAxis.ticks.map((tick) => formatNumber(tick).length)
  );
  const left = labelLength * LABEL_CHARACTER_WIDTH + MARGIN.label;
  const bottom = CHART_HEIGHT - MARGIN.bottom;
  const getX = (time: number): number =>
    scaleValue(time, timeAxis, left, width - MARGIN.right);
  const getY = (value: number): number =>
    scaleValue(value, valueAxis, bottom, MARGIN.top);

  const line = `M${left} ${getY(opening.value)}${points.map(({ time, value }) => `H${getX(time)}V${getY(value)}`).join('')}`;
  // The area extends toward zero, so an overdraft is shaded above the line.
  const baseline = getY(Math.min(Math.max(0, valueAxis.min), valueAxis.max));

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {valueAxis.ticks.map((tick) => (
        <Fragment key={tick}>
          <Line
            x1={left}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={tick === 0 ? colors.outline : colors.divider}
          />
          <Text {...LABEL_STYLE} x={0} y={getY(tick) + 4}>
            {formatNumber(tick)}
          </Text>
        </Fragment>
      ))}
      {timeAxis.ticks.map((tick) => (
        <Text
          key={tick}
          {...LABEL_STYLE}
          x={getX(tick)}
          y={CHART_HEIGHT - 6}
          textAnchor="middle"
        >
          {formatTime(tick, timeZone)}
        </Text>
      ))}
      <Path
        d={`${line}V${baseline}H${left}Z`}
        fill={colors.accent}
        fillOpacity={0.12}
      />
      <Path
        d={line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle
        cx={getX(latest.time)}
        cy={getY(latest.value)}
        r={4}
        fill={colors.accent}
      />
    </Svg>
  );
}
