import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import type { DatePickerProps, MapViewProps, PdfViewProps } from '../../src/device/componentProps';

/** Renders the markers as labelled views. Tests fire map events through its props. */
export function FakeMapView({ markers }: MapViewProps): ReactElement {
  return (
    <View testID="map">
      {markers?.map(marker => (
        <Pressable
          key={marker.id}
          testID="marker"
          aria-label={marker.label}
          onPress={marker.onPress}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}

/** Reports every document as having one page. */
export function FakePdfView({ uri, onPageChange }: PdfViewProps): ReactElement {
  const reportLoad = useEffectEvent(() => onPageChange(1, 1));
  useEffect(() => reportLoad(), [uri]);
  return <View testID="pdf" aria-label={uri} />;
}

/** Takes the date as typed ISO text. */
export function FakeDatePicker({ onChange, onClose }: DatePickerProps): ReactElement {
  return (
    <TextInput
      aria-label="Date picker"
      onChangeText={text => {
        onChange(new Date(text));
        onClose();
      }}
    />
  );
}
