import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportResult } from '../../services/api/planning';
import { formatNumberRanges } from '../../utils/numberRanges';
import { formatNumber } from '../../utils/text';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { NoticeRow } from '../ui/NoticeRow';

/** Accounts for the rows that did not become a building of their own. */
export function RowReport({ preview }: { preview: ImportResult }): ReactElement | null {
  const { t } = useTranslation();
  const { skippedRowCount, mergedRowCount, skipCounts, skippedRows } = preview;
  const [isExpanded, setIsExpanded] = useState(preview.buildingCount === 0);
  const summary = [
    skippedRowCount > 0 && t('imports.skipped', { count: skippedRowCount }),
    mergedRowCount > 0 && t('imports.merged', { count: mergedRowCount }),
  ].filter(Boolean);

  function describeRows({ reason, rowCount }: ImportResult['skipCounts'][number]): string {
    const numbers = skippedRows.filter(row => row.reason === reason).map(row => row.rowNumber);
    const ranges = formatNumberRanges(numbers);
    return rowCount > numbers.length
      ? t('imports.rowNumbersAndMore', { ranges, moreCount: rowCount - numbers.length })
      : t('imports.rowNumbers', { ranges, count: rowCount });
  }

  if (summary.length === 0) {
    return null;
  }
  return (
    <>
      <NoticeRow
        tone={skippedRowCount > 0 ? 'warning' : 'neutral'}
        icon={skippedRowCount > 0 ? TriangleAlert : Info}
        message={summary.join(', ')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <RowGroup>
          {skipCounts.map(skipCount => (
            <ListRow
              key={skipCount.reason}
              title={`${t(`imports.reasons.${skipCount.reason}`)} (${formatNumber(skipCount.rowCount)})`}
              subtitle={describeRows(skipCount)}
            />
          ))}
          {mergedRowCount > 0 && (
            <ListRow
              title={t('imports.repeatedAddress', { rowCount: mergedRowCount })}
              subtitle={t('imports.repeatedAddressHint')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
