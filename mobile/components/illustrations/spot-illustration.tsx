import type { ColorTokens } from '@hirebell/contracts/design-tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppIcon } from '@/components/ui/app-icon';
import {
  ChartBarIcon,
  ChatCircleIcon,
  EnvelopeSimpleIcon,
  HourglassIcon,
  LifebuoyIcon,
  ReceiptIcon,
  UsersIcon,
  WarningIcon,
  WifiSlashIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { useColors } from '@/lib/theme/colors';

import {
  renderAdScene,
  renderChartScene,
  renderConnectionScene,
  renderMessagesScene,
  renderPeopleScene,
  renderReceiptScene,
} from './spot-scenes';

/** In a shorter window, the full size would push an empty state's button behind the tab bar's Post button. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 760;
const REDUCED_SCALE = 0.45;

const SCENES_BY_ICON = new Map<IconComponent, (colors: ColorTokens) => ReactNode>([
  [UsersIcon, renderPeopleScene],
  [ChatCircleIcon, renderMessagesScene],
  [EnvelopeSimpleIcon, renderMessagesScene],
  [LifebuoyIcon, renderMessagesScene],
  [ReceiptIcon, renderReceiptScene],
  [HourglassIcon, renderReceiptScene],
  [ChartBarIcon, renderChartScene],
  [WifiSlashIcon, renderConnectionScene],
  [WarningIcon, renderConnectionScene],
]);

/** The drawing of an empty or error state: a scene under an accent disc that holds the state's icon. */
export function SpotIllustration({ icon }: { icon: IconComponent }) {
  const colors = useColors();
  const scale = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT ? REDUCED_SCALE : 1;
  const renderScene = SCENES_BY_ICON.get(icon) ?? renderAdScene;
  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={160 * scale} viewBox="0 0 200 160">
        <Circle cx={100} cy={78} r={72} fill={colors.primaryContainer} />
        {renderScene(colors)}
        <Circle cx={148} cy={110} r={28} fill={colors.primary} />
        <Circle cx={170} cy={42} r={6} fill={colors.brandDot} />
        <Path d="M20 122v12M14 128h12" stroke={colors.primary} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
      <View style={{ position: 'absolute', left: 134 * scale, top: 96 * scale }}>
        <AppIcon icon={icon} size={28 * scale} color="onPrimary" />
      </View>
    </View>
  );
}
