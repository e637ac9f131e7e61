import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { splitLinks } from '../../utils/links';
import { Text } from '../ui/Text';

/** Text for reading, in which http and https addresses can be tapped. */
export function LinkedText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { device, overlays } = useRuntime();

  function openLink(url: string): void {
    // Android matches a scheme by case, and keyboards capitalize the first letter of a line.
    device.links
      .openUrl(url.replace(/^https?/i, scheme => scheme.toLowerCase()))
      .catch(() => overlays.showToast(t('feed.linkFailed'), 'danger'));
  }

  return (
    <Text selectable>
      {splitLinks(text).map((segment, index) =>
        segment.isLink ? (
          <Text
            key={index}
            role="link"
            color="primary"
            onPress={() => openLink(segment.text)}
            style={styles.link}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
