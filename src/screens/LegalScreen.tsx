import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../components/ui/Header';
import { Column } from '../components/ui/Layout';
import { GoneState, QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { SectionTitle } from '../components/ui/SectionTitle';
import { Skeleton } from '../components/ui/Skeleton';
import { Text } from '../components/ui/Text';
import { spacing } from '../constants/theme';
import { useLegalTexts } from '../hooks/profile/useLegalTexts';
import type { ScreenProps } from '../navigation/stack';
import type { LegalDocument } from '../services/api/legal';

function DocumentBody({ summary, sections }: LegalDocument): ReactElement {
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <Text color="textMuted">{summary}</Text>
      {sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="sm">
          <SectionTitle title={heading} />
          {paragraphs.map(paragraph => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
    </ScrollBody>
  );
}

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { slug } = route.params;
  const query = useLegalTexts();
  return (
    <Screen header={<Header title={t(`legal.${slug}`)} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[72, 120, 120, 120]} />}>
        {({ documents }) => {
          const document = documents.find(item => item.slug === slug);
          return document ? <DocumentBody {...document} /> : <GoneState />;
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
