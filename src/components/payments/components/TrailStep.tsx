import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, Icon, Row } from '../../ui';

interface TrailStepProps {
  state: keyof typeof MARKS;
  label: string;
  caption: string;
  reason?: string | null;
}

const MARKS = {
  done: { icon: CircleCheck, tone: 'good' },
  stopped: { icon: CircleX, tone: 'danger' },
  next: { icon: CircleDot, tone: 'accent' },
  later: { icon: Circle, tone: 'quiet' },
} as const;

export function TrailStep({
  state,
  label,
  caption,
  reason,
}: TrailStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.step}>
      <Icon {...MARKS[state]} size={20} />
      <View style={styles.text}>
        <Row isSpread>
          <AppText
            variant="detail"
            tone={state === 'later' ? 'quiet' : 'default'}
          >
            {label}
          </AppText>
          <AppText variant="caption" tone="quiet">
            {caption}
          </AppText>
        </Row>
        {reason && (
          <AppText variant="caption" tone="quiet">
            {t('common.reasonValue', { reason })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 10, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
