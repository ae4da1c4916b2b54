import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatNumber } from '@mcg/core';

import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Caption, Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';

import { rankScale } from '../chartScale';
import { type ChartLine, type RoundClosing, roundsOf } from '../rounds';
import { RankLine, YEAR_STYLES, YearLine } from './chartMarks';

const PLOT_HEIGHT = 140;
/** Room above and below the axis, where a rank that is off the scale is drawn. */
const RIM = 18;
const HEIGHT = PLOT_HEIGHT + 2 * RIM;
const LABEL_SCALE = 1.3;
const DIGIT_WIDTH = 6.8;
const ROUND_LABEL_WIDTH = 50;
const LEGEND_LINE = {
  segments: [{ from: { x: 0, y: 7 }, to: { x: 32, y: 7 } }],
  markers: [{ x: 16, y: 7 }],
};

interface RoundChartProps {
  /** The first is drawn boldest. */
  lines: readonly ChartLine[];
  rank: number | null;
}

const describe = ({ year, points }: ChartLine) =>
  `${year}: ${points.map((point) => `round ${point.round}, ${formatNumber(point.closingRank)}`).join('; ')}.`;

/** Better ranks are higher, so a round that closed on or below the student's line was in reach. */
export function RoundChart({ lines, rank }: RoundChartProps) {
  const { colors, fontScale } = useAppearance();
  const [width, setWidth] = useState(0);
  const drawn = YEAR_STYLES.flatMap((look, index) => {
    const line = lines[index];
    return line ? [{ ...line, look }] : [];
  });
  const allPoints = drawn.flatMap(({ points }) => points);
  const rounds = roundsOf(allPoints);
  const { ticks, share } = rankScale(
    allPoints.map((point) => point.closingRank),
    rank
  );
  const scale = Math.min(fontScale, LABEL_SCALE);
  const gutter = formatNumber(Math.max(...ticks)).length * DIGIT_WIDTH * scale + 6;
  const column = width / rounds.length;
  const y = (value: number) => RIM + share(value) * PLOT_HEIGHT;
  const at = ({ round, closingRank }: RoundClosing) => ({
    x: (rounds.indexOf(round) + 0.5) * column,
    y: y(closingRank),
  });
  const above = rank !== null && share(rank) < 0;
  const below = rank !== null && share(rank) > 1;
  const rankY = rank === null ? null : above ? 1 : below ? HEIGHT - 1 : y(rank);
  const rankLabel =
    rank !== null &&
    `Your rank, ${formatNumber(rank)}${above ? ', far above the chart' : ''}${below ? ', far below the chart' : ''}`;
  const summary = ['Chart of closing rank by round.', ...drawn.map(describe), rankLabel];

  return (
    <Card accessible role="img" aria-label={summary.filter(Boolean).join(' ')}>
      <Row style={styles.tight}>
        <Icon name="arrow-up" size={14} color="quiet" />
        <Caption flex="shrink">Better rank, harder to get</Caption>
      </Row>
      <View style={{ paddingLeft: gutter }}>
        {ticks.map((tick) => (
          <Caption
            key={tick}
            maxScale={LABEL_SCALE}
            style={[styles.tick, { width: gutter - 6, top: y(tick) - 8 * scale }]}
          >
            {formatNumber(tick)}
          </Caption>
        ))}
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <Line key={tick} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
            ))}
            {rankY !== null && <RankLine y={rankY} width={width} bottom={HEIGHT} />}
            {[...drawn].reverse().map(({ year, points, look }) => (
              <YearLine
                key={year}
                look={look}
                markers={points.map(at)}
                segments={points.flatMap((point, index) => {
                  // A line never crosses a round without an allotment.
                  const next = points[index + 1];
                  return next?.round === point.round + 1 ? [{ from: at(point), to: at(next) }] : [];
                })}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.rounds}>
          {rounds.map((round) => (
            <Caption key={round} centered maxScale={LABEL_SCALE} flex="fill">
              {column < ROUND_LABEL_WIDTH * scale ? `R${round}` : `Round ${round}`}
            </Caption>
          ))}
        </View>
      </View>
      <Row wrap gap={16} rowGap={4}>
        {drawn.map(({ year, look }) => (
          <Row key={year} style={styles.tight}>
            <Svg width={32} height={14}>
              <YearLine look={look} {...LEGEND_LINE} />
            </Svg>
            <Text size="tiny" weight="medium">
              {year}
            </Text>
          </Row>
        ))}
        {rankLabel && (
          <Row style={styles.tight}>
            <Svg width={24} height={14}>
              <RankLine y={2} width={24} bottom={14} />
            </Svg>
            <Text size="tiny" weight="medium" flex="shrink">
              {rankLabel}
            </Text>
          </Row>
        )}
      </Row>
      {rankLabel && <Caption>A point on or below your line was within your rank.</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tight: { gap: 6, maxWidth: '100%' },
  tick: { position: 'absolute', left: 0, textAlign: 'right' },
  plot: { height: HEIGHT },
  rounds: { flexDirection: 'row', paddingTop: 4 },
});
