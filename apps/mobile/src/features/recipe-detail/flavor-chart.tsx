import { FLAVOR_DIMENSIONS, type FlavorProfile } from '@weeknight/core/recipes/recipe.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Svg } from 'react-native-svg';
import { useTheme } from '../../ui/theme/use-theme.ts';
import { ChartText } from './timeline/chart-text.tsx';

const MAX_INTENSITY = 5;
const STRONG_INTENSITY = 4;
const GRID_INTENSITIES = [1, 3, MAX_INTENSITY];
const SIZE = { width: 248, height: 200 };
const CENTER = { x: SIZE.width / 2, y: SIZE.height / 2 };
const POINTS_PER_INTENSITY = 12.5;
const LABEL_SIZE = { width: 64, height: 22 };

/** Intensity 0 lies one step from the center, so that the shape always has an area. */
function getPoint(intensity: number, dimensionIndex: number): { x: number; y: number } {
  const angle = (2 * Math.PI * dimensionIndex) / FLAVOR_DIMENSIONS.length;
  const radius = (intensity + 1) * POINTS_PER_INTENSITY;
  return { x: CENTER.x + radius * Math.sin(angle), y: CENTER.y - radius * Math.cos(angle) };
}

function formatPolygon(intensities: number[]): string {
  return intensities
    .map(getPoint)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

/** A label is wider than it is tall, so it lies further out horizontally. */
function getLabelPosition(dimensionIndex: number): { left: number; top: number } {
  return {
    left: getPoint(MAX_INTENSITY + 2.5, dimensionIndex).x - LABEL_SIZE.width / 2,
    top: getPoint(MAX_INTENSITY + 1.2, dimensionIndex).y - LABEL_SIZE.height / 2,
  };
}

export function FlavorChart({ profile }: { profile: FlavorProfile }): ReactElement {
  const { colors } = useTheme();
  const intensities = FLAVOR_DIMENSIONS.map((dimension) => profile[dimension]);
  const description = FLAVOR_DIMENSIONS.map(
    (dimension) => `${dimension} ${profile[dimension]} of ${MAX_INTENSITY}`,
  ).join(', ');

  return (
    <View accessible role="img" aria-label={`Flavor profile: ${description}`} style={styles.chart}>
      <Svg {...SIZE}>
        {GRID_INTENSITIES.map((intensity) => (
          <Polygon
            key={intensity}
            points={formatPolygon(intensities.map(() => intensity))}
            fill="none"
            stroke={colors.border}
          />
        ))}
        {intensities
          .map((_, index) => getPoint(MAX_INTENSITY, index))
          .map(({ x, y }, index) => (
            <Line key={index} x1={CENTER.x} y1={CENTER.y} x2={x} y2={y} stroke={colors.border} />
          ))}
        <Polygon
          points={formatPolygon(intensities)}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {intensities.map(getPoint).map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      {FLAVOR_DIMENSIONS.map((dimension, index) => {
        const isStrong = profile[dimension] >= STRONG_INTENSITY;
        return (
          <View key={dimension} style={[styles.label, getLabelPosition(index)]}>
            <ChartText
              variant={isStrong ? 'captionStrong' : 'caption'}
              color={isStrong ? 'textPrimary' : 'textSecondary'}
              align="center"
              style={styles.labelText}
            >
              {dimension}
            </ChartText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { ...SIZE, alignSelf: 'center' },
  label: { ...LABEL_SIZE, position: 'absolute', justifyContent: 'center' },
  labelText: { textTransform: 'capitalize' },
});
