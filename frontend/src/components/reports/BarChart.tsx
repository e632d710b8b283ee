import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, webFont } from '@/theme';

interface BarChartProps {
  /** What it shows, for a screen reader. */
  description: string;
  labels: string[];
  series: { name: string; fill: string; values: number[] }[];
}

const HEIGHT = 190;
const TOP = 10;
const BASE = HEIGHT - 22;
const DIGIT_WIDTH = 6.5;
const WIDEST_BAR = 22;
const ROOM_FOR_A_LABEL = 28;
const WORDS = { fontSize: 11, fill: colors.secondary, fontFamily: Platform.select({ web: webFont }) };

/** Up to five round steps from zero, the last at or above `highest`. */
function scaleUpTo(highest: number): number[] {
  const roughStep = Math.max(1, highest / 5);
  const unit = 10 ** Math.floor(Math.log10(roughStep));
  const step = unit * ([1, 2, 5].find((times) => times * unit >= roughStep) ?? 10);
  return Array.from({ length: Math.max(1, Math.ceil(highest / step)) + 1 }, (_, index) => index * step);
}

function Bars({ labels, series, width }: Omit<BarChartProps, 'description'> & { width: number }) {
  const marks = scaleUpTo(Math.max(...series.flatMap(({ values }) => values)));
  const highest = Math.max(...marks);
  const left = highest.toLocaleString().length * DIGIT_WIDTH + 6;
  const slot = (width - left) / labels.length;
  const bar = Math.min(WIDEST_BAR, (slot * 0.75) / series.length);
  const heightOf = (value: number) => ((BASE - TOP) * value) / highest;
  const labelEvery = Math.ceil(ROOM_FOR_A_LABEL / slot);
  return (
    <Svg width={width} height={HEIGHT}>
      {marks.map((mark) => (
        <G key={mark}>
          <Line x1={left} x2={width} y1={BASE - heightOf(mark)} y2={BASE - heightOf(mark)} stroke={colors.hairline} />
          <SvgText {...WORDS} x={left - 6} y={BASE - heightOf(mark) + 4} textAnchor="end">
            {mark.toLocaleString()}
          </SvgText>
        </G>
      ))}
      {labels.map((label, index) => {
        const middle = left + slot * (index + 0.5);
        return (
          <G key={index}>
            {series.map(({ name, fill, values }, place) => {
              const height = heightOf(values[index] ?? 0);
              const x = middle + bar * (place - series.length / 2);
              return <Rect key={name} x={x} y={BASE - height} width={bar - 1} height={height} rx={2} fill={fill} />;
            })}
            {(labels.length - 1 - index) % labelEvery === 0 && (
              <SvgText {...WORDS} x={middle} y={BASE + 16} textAnchor="middle">
                {label}
              </SvgText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}

/** The bars of each label stand side by side, in the order of the legend. */
export function BarChart({ description, labels, series }: BarChartProps) {
  const [width, setWidth] = useState(0);
  return (
    <Column gap="small">
      <View
        accessible
        role="img"
        aria-label={description}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Bars labels={labels} series={series} width={width} />}
      </View>
      <Row gap="gutter" style={layout.wrap}>
        {series.map(({ name, fill }) => (
          <Row key={name} gap="tight">
            <View style={[styles.swatch, { backgroundColor: fill }]} />
            <Text variant="caption">{name}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT }, swatch: { width: 12, height: 12, borderRadius: 3 } });
