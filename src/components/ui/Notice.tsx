import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneTints, type TintedTone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: TintedTone;
  message: string;
  title?: string;
  icon?: LucideIcon;
}

const ICONS: Record<TintedTone, LucideIcon> = {
  quiet: Info,
  accent: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** Every tone but `quiet` is announced to screen readers. */
export function Notice({
  tone,
  message,
  title,
  icon = ICONS[tone],
}: NoticeProps): ReactElement {
  const isAnnounced = tone !== 'quiet';
  useAnnouncement(
    isAnnounced ? [title, message].filter(Boolean).join('. ') : null
  );
  return (
    <View
      accessible
      role={isAnnounced ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: toneTints[tone] }]}
    >
      <Icon icon={icon} tone={tone} size={20} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="detail">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  text: { flex: 1, gap: 2 },
});
