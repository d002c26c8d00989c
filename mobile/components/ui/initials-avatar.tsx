import { lightColors } from '@hirebell/contracts/design-tokens';
import { getInitials } from '@hirebell/contracts/text';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_COLORS, useColors, type Tone } from '@/lib/theme/colors';
import { useHasLargeText } from '@/lib/theme/font-scale';

import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { ImageIcon } from './icons';
import { Column } from './layout';

const AVATAR_TONES: Tone[] = ['primary', 'info', 'success', 'warning'];

interface InitialsAvatarProps {
  name: string;
  size?: number;
  /** People are round, and are left out with large text. A company is a rounded square. */
  shape?: 'circle' | 'square';
  imageUrl?: string | null;
}

export function InitialsAvatar({ name, size = 44, shape = 'circle', imageUrl }: InitialsAvatarProps) {
  const colors = useColors();
  const [failedImageUrl, setFailedImageUrl] = useState<string>();
  if (useHasLargeText() && shape === 'circle') return null;

  const toneIndex = shape === 'square' ? 0 : (name.length + (name.codePointAt(0) ?? 0)) % AVATAR_TONES.length;
  const { foreground, background } = TONE_COLORS[AVATAR_TONES[toneIndex] ?? 'primary'];
  const frame = {
    width: size,
    height: size,
    borderRadius: size / (shape === 'circle' ? 2 : 4),
    backgroundColor: colors[background],
  };

  const placeholder = name ? (
    <AppText
      weight="semibold"
      color={foreground}
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {getInitials(name)}
    </AppText>
  ) : (
    <AppIcon icon={ImageIcon} color={foreground} size={size / 2} />
  );

  return (
    <Column aria-hidden align="center" justify="center" style={[styles.avatar, frame]}>
      {imageUrl && imageUrl !== failedImageUrl ? (
        <Image
          source={imageUrl}
          accessibilityLabel=""
          contentFit="contain"
          onError={() => setFailedImageUrl(imageUrl)}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      ) : (
        placeholder
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden' },
  // A logo can be transparent until the server has flattened it, and most are drawn for a light background.
  image: { backgroundColor: lightColors.surfaceVariant },
});
