import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { createStyles } from '../../contexts/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { StickyBar } from '../ui/Screen';
import { Text } from '../ui/Text';

const MAX_SCALE = 5;
const BUTTON_ZOOM_FACTOR = 1.5;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

interface Props {
  uri: string;
  label: string;
  onError: () => void;
}

/** Pinch and drag, or use the buttons. */
export function ZoomableImage({ uri, label, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [view, setView] = useState({ scale: 1, x: 0, y: 0 });

  function moveView(zoomFactor: number, deltaX = 0, deltaY = 0): void {
    setView(previous => {
      const scale = clampValue(previous.scale * zoomFactor, 1, MAX_SCALE);
      const maxX = (frame.width * (scale - 1)) / 2;
      const maxY = (frame.height * (scale - 1)) / 2;
      return {
        scale,
        x: clampValue((previous.x * scale) / previous.scale + deltaX, -maxX, maxX),
        y: clampValue((previous.y * scale) / previous.scale + deltaY, -maxY, maxY),
      };
    });
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({ onUpdate: event => moveView(event.scaleChange) }),
    usePanGesture({
      enabled: view.scale > 1,
      onUpdate: event => moveView(1, event.changeX, event.changeY),
    }),
  );
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.frame} onLayout={event => setFrame(event.nativeEvent.layout)}>
          <Image
            alt={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            onError={onError}
            style={[StyleSheet.absoluteFill, { transform }]}
          />
        </View>
      </GestureDetector>
      <StickyBar>
        <Row spread>
          <IconButton
            label={t('materials.zoomOut')}
            icon={ZoomOut}
            background="surfaceMuted"
            isDisabled={view.scale === 1}
            onPress={() => moveView(1 / BUTTON_ZOOM_FACTOR)}
          />
          <Text variant="label" color="textMuted">
            {Math.round(view.scale * 100)}%
          </Text>
          <IconButton
            label={t('materials.zoomIn')}
            icon={ZoomIn}
            background="surfaceMuted"
            isDisabled={view.scale === MAX_SCALE}
            onPress={() => moveView(BUTTON_ZOOM_FACTOR)}
          />
        </Row>
      </StickyBar>
    </>
  );
}

const useStyles = createStyles(colors => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
}));
