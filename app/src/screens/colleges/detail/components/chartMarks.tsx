import { Circle, G, Line, Path, Polygon } from 'react-native-svg';

import { useAppearance } from '~/styles/appearance';

/** Each year has its own dash and shape, so that the chart reads without colour. */
export const YEAR_STYLES = [
  { shape: 'circle', dash: undefined },
  { shape: 'square', dash: '6 4' },
  { shape: 'triangle', dash: '2 4' },
  { shape: 'diamond', dash: '10 3 2 3' },
] as const;

type YearStyle = (typeof YEAR_STYLES)[number];

interface Point {
  x: number;
  y: number;
}

const CORNERS = {
  square: '-4,-4 4,-4 4,4 -4,4',
  triangle: '0,-5 5,4 -5,4',
  diamond: '0,-5 5,0 0,5 -5,0',
};

interface YearLineProps {
  look: YearStyle;
  segments: { from: Point; to: Point }[];
  markers: Point[];
}

export function YearLine({ look: { shape, dash }, segments, markers }: YearLineProps) {
  const { colors } = useAppearance();
  const stroke = dash ? colors.quiet : colors.accent;
  return (
    <G stroke={stroke} strokeWidth={2} fill={dash ? colors.card : stroke}>
      {segments.map(({ from, to }, index) => (
        <Line key={index} x1={from.x} y1={from.y} x2={to.x} y2={to.y} strokeDasharray={dash} />
      ))}
      {markers.map(({ x, y }, index) => (
        <G key={index} transform={`translate(${x} ${y})`}>
          {shape === 'circle' ? <Circle r={4} /> : <Polygon points={CORNERS[shape]} />}
        </G>
      ))}
    </G>
  );
}

/** The student's rank, and under it the ranks that it would have been enough for. */
export function RankLine({ y, width, bottom }: { y: number; width: number; bottom: number }) {
  const { colors } = useAppearance();
  return (
    <>
      <Path d={`M0 ${y}H${width}V${bottom}H0Z`} fill={colors.good} fillOpacity={0.1} />
      <Line x2={width} y1={y} y2={y} stroke={colors.good} strokeWidth={2} />
    </>
  );
}
