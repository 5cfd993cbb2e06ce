import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui';

/** The app's icon, in the theme's colours. */
export function AppMark({ size }: { size: number }) {
  const { accent, onAccent } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={240} fill={accent} />
        <G fill={onAccent}>
          <Circle cx={296} cy={580} r={160} />
          <Circle cx={500} cy={476} r={228} />
          <Circle cx={738} cy={590} r={150} />
          <Rect x={296} y={560} width={442} height={180} />
        </G>
        <G
          fill="none"
          stroke={accent}
          strokeWidth={46}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={380} cy={570} r={66} />
          <Path d="M446 570H722V636M632 570V622" />
        </G>
      </Svg>
    </View>
  );
}
