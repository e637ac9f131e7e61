import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.bar}>{children}</Row>
    </View>
  );
}

interface HeaderProps {
  title?: string;
  /** Replaces going back in the stack. */
  onBack?: () => void;
  /** The screen's actions. */
  children?: ReactNode;
}

/** The header of an inner screen. */
export function Header({ title, onBack, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        label={t('common.back')}
        icon={ChevronLeft}
        onPress={onBack ?? navigation.goBack}
      />
      <Column fill style={styles.title}>
        {title ? (
          <Text role="heading" variant="section" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : null}
      </Column>
      {children}
    </HeaderBar>
  );
}

/** The header of a tab. `children` are its actions. */
export function TabHeader({
  title,
  children,
}: {
  title: string | ReactElement;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <HeaderBar>
      <Column fill style={styles.tabTitle}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      {children}
    </HeaderBar>
  );
}

const useStyles = createStyles(colors => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  bar: { minHeight: HEADER_HEIGHT, gap: 0, paddingHorizontal: spacing.xs },
  title: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
  tabTitle: { paddingHorizontal: spacing.md },
}));
