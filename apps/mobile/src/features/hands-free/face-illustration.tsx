import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { TONES } from '../../ui/theme/tokens.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';

const VIEWFINDER_PATH =
  'M6 46V30Q6 6 30 6H46M154 6H170Q194 6 194 30V46M194 154V170Q194 194 170 194H154M46 194H30Q6 194 6 170V154';

interface FaceIllustrationProps {
  expression: 'neutral' | 'winking' | 'smiling';
  size: number;
}

/** A drawn face as in a mirror: the user's right eye is on the right. */
export function FaceIllustration({ expression, size }: FaceIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[expression === 'smiling' ? 'success' : 'accent'];
  const color = colors[foreground];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Path
          d={VIEWFINDER_PATH}
          stroke={colors.borderStrong}
          strokeWidth={4}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={100} cy={100} r={76} fill={colors[background]} />
        <G fill={color}>
          <Circle cx={56} cy={114} r={11} opacity={0.2} />
          <Circle cx={144} cy={114} r={11} opacity={0.2} />
          {expression !== 'smiling' && <Ellipse cx={73} cy={87} rx={7} ry={10} />}
          {expression === 'neutral' && <Ellipse cx={127} cy={87} rx={7} ry={10} />}
        </G>
        <G stroke={color} strokeWidth={7} strokeLinecap="round" fill="none">
          {expression === 'smiling' && <Path d="M60 91Q73 78 86 91" />}
          {expression !== 'neutral' && <Path d="M114 91Q127 78 140 91" />}
          <Path
            d={expression === 'neutral' ? 'M82 128Q100 138 118 128' : 'M76 122Q100 148 124 122'}
          />
        </G>
      </Svg>
    </View>
  );
}
