import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout, toneColors, type Tone } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decorative: the adjacent text or the enclosing control carries the name. */
export function Icon({
  icon: Glyph,
  tone = 'default',
  size = layout.iconSize,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={toneColors[tone]} size={size} />
    </View>
  );
}
