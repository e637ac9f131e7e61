import { type ReactElement, useEffect, useState } from 'react';
import { useEasedValue } from '../../hooks/useEasedValue';
import { formatNumber } from '../../utils/text';
import { Text, type Props as TextProps } from './Text';

export function RollingCount({ count, ...textProps }: TextProps & { count: number }): ReactElement {
  const easedCount = useEasedValue(count);
  const [shownCount, setShownCount] = useState(count);
  useEffect(() => {
    const listenerId = easedCount.addListener(({ value }) => setShownCount(Math.round(value)));
    return () => easedCount.removeListener(listenerId);
  }, [easedCount]);
  return <Text {...textProps}>{formatNumber(shownCount)}</Text>;
}
