import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../../domain';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  code: ErrorCode | null;
}

export function ErrorNotice({ code }: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  return code && <Notice tone="danger" message={t(`errors.${code}`)} />;
}
