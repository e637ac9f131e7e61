import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { ApiError } from '../../services/api/errors';
import { Button } from './Button';
import { NoticeRow } from './NoticeRow';

/** A failure beside the inputs that caused it. A refusal would repeat, so it offers no retry. */
export function FailureNotice({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NoticeRow tone="danger" icon={CircleAlert} message={describeError(error)} isAnnounced />
      {!(error instanceof ApiError) && (
        <Button variant="tinted" label={t('common.retry')} onPress={onRetry} />
      )}
    </>
  );
}
