import type { TemplateCategoryName } from '@hirebell/contracts/templates/catalog';

import {
  BroomIcon,
  CrownIcon,
  DesktopIcon,
  ForkKnifeIcon,
  HandHeartIcon,
  ScissorsIcon,
  StorefrontIcon,
  TruckIcon,
  WrenchIcon,
  type IconComponent,
} from '@/components/ui/icons';
import type { Tone } from '@/lib/theme/colors';

interface CategoryAppearance {
  icon: IconComponent;
  tone: Tone;
}

export const CATEGORY_APPEARANCE: Record<TemplateCategoryName, CategoryAppearance> = {
  Food: { icon: ForkKnifeIcon, tone: 'primary' },
  Retail: { icon: StorefrontIcon, tone: 'info' },
  Trades: { icon: WrenchIcon, tone: 'warning' },
  Care: { icon: HandHeartIcon, tone: 'success' },
  Cleaning: { icon: BroomIcon, tone: 'success' },
  Driving: { icon: TruckIcon, tone: 'warning' },
  Salon: { icon: ScissorsIcon, tone: 'primary' },
  Office: { icon: DesktopIcon, tone: 'info' },
};

/** A premium board looks like its first category. */
export function getBoardAppearance([category]: string[]): CategoryAppearance {
  return (
    Object.entries(CATEGORY_APPEARANCE).find(([name]) => name === category)?.[1] ?? { icon: CrownIcon, tone: 'warning' }
  );
}
