import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { buildChartGeometry } from '../../features/insights/chartGeometry';
import type { Trend } from '../../features/insights/trend';
import { formatFullDate } from '../../shared/locale/formatDateTime';
import { fontFamilies } from '../../shared/theme/typography';
import { useAppTheme } from '../../shared/theme/useAppTheme';

const HEIGHT = 200;
const FONT_SIZE = 13;
/** At a larger scale, the first and last date labels overlap on a narrow screen. */
const MAX_FONT_SCALE = 2;

type TrendChartProps = {
  trend: Trend;
};

export const TrendChart = ({ trend }: TrendChartProps) => {
  const { t } = useTranslation('insights');
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  // SVG text ignores the system's text size.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const height = HEIGHT * fontScale;
  const fontSize = FONT_SIZE * fontScale;
  const { shapes, labels } = buildChartGeometry(trend, { width, height, fontSize });

  return (
    <View
      accessible
      role="img"
      aria-label={t('trend.chart', {
        title: t(`metrics.${trend.metric}.title`),
        firstDate: formatFullDate(trend.range.firstDate),
        lastDate: formatFullDate(trend.range.lastDate),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {shapes.map(({ path, x, y, color, strokeWidth }, index) => (
            <Path
              key={index}
              d={path}
              transform={`translate(${x} ${y})`}
              fill={strokeWidth === undefined ? colors[color] : 'none'}
              stroke={strokeWidth === undefined ? 'none' : colors[color]}
              strokeWidth={strokeWidth}
              strokeLinejoin="round"
            />
          ))}
          {labels.map(({ text, x, y, anchor }, index) => (
            <Text
              key={index}
              x={x}
              y={y}
              textAnchor={anchor}
              fill={colors.onSurfaceVariant}
              fontFamily={fontFamilies.regular}
              fontSize={fontSize}
            >
              {text}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
};
