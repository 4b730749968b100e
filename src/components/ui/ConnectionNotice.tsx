import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormat } from '../../i18n';
import {
  selectIsOffline,
  selectIsOutcomeUnknown,
  useConnectionStore,
} from '../../stores/connectionStore';
import { useDataStore } from '../../stores/dataStore';
import { Notice } from './Notice';

interface ConnectionNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Says why actions are disabled: the data is cached, or a request's outcome is unknown. */
export function ConnectionNotice({
  style,
}: ConnectionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isOffline = useConnectionStore(selectIsOffline);
  const isOutcomeUnknown = useConnectionStore(selectIsOutcomeUnknown);
  const cachedAt = useDataStore((state) => state.cachedAt);

  if (isOutcomeUnknown) {
    return (
      <View style={style}>
        <Notice
          tone="warning"
          title={t('connection.outcomeUnknown')}
          message={t('errors.outcome_unknown')}
        />
      </View>
    );
  }
  if (!isOffline || cachedAt === null) {
    return null;
  }
  return (
    <View style={style}>
      <Notice
        tone="accent"
        icon={CloudOff}
        message={t('connection.offline', { time: formatTime(cachedAt) })}
      />
    </View>
  );
}
