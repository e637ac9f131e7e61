import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from './Layout';
import { Text } from './Text';

export function Logo(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row accessible role="heading" aria-label={t('common.appName')}>
      <Svg width={30} height={30} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={colors.blue} />
        <Path d="M21 40V21a11 11 0 0 1 22 0V40z" fill={colors.lime} />
        <Circle cx={37.72} cy={28.6} r={1.54} fill={colors.blue} />
        <Rect x={17} y={43} width={30} height={4.5} rx={2.25} fill={colors.onBlue} />
        <Rect x={12} y={50} width={40} height={4.5} rx={2.25} fill={colors.onBlue} />
      </Svg>
      <Text variant="title" allowFontScaling={false}>
        {t('common.appName').toLowerCase()}
      </Text>
    </Row>
  );
}
