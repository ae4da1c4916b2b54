import Feather from '@expo/vector-icons/Feather';

import { useAppearance } from '~/styles/appearance';
import type { Colors } from '~/styles/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decoration only: the text or the control beside it carries the name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useAppearance();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
