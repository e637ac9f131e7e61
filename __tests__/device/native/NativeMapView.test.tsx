import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { NativeMapView } from '../../../src/device/native/NativeMapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const BOUNDS = { north: 41, south: 40, east: -73, west: -75 };
const REGION = { latitude: 40.5, longitude: -74, latitudeDelta: 1, longitudeDelta: 2 };
const POINT = { lat: 40.5, lng: -74 };
const COORDINATE = { latitude: 40.5, longitude: -74 };
const MARKER = {
  id: 'm1',
  point: POINT,
  label: '12 Elm St',
  view: <View testID="mark" />,
  viewKey: 'todo',
  size: 18,
};

function TestMap(props) {
  return <NativeMapView bounds={BOUNDS} scheme="light" isInteractive {...props} />;
}

function renderMap(props) {
  const map = { animateToRegion: jest.fn() };
  render(<TestMap {...props} />, { createNodeMock: () => map });
  return map;
}

it('starts at the region of its bounds', () => {
  renderMap();
  expect(screen.root).toHaveProp('initialRegion', REGION);
});

it('keeps the camera when it renders again with equal bounds', () => {
  const map = renderMap();
  screen.rerender(<TestMap bounds={{ ...BOUNDS }} />);
  expect(map.animateToRegion).not.toHaveBeenCalled();
});

it('moves the camera to focusBounds', () => {
  const map = renderMap();
  screen.rerender(<TestMap focusBounds={BOUNDS} />);
  expect(map.animateToRegion).toHaveBeenCalledWith(REGION);
});

it('reports the visible region as bounds', () => {
  const onVisibleBoundsChange = jest.fn();
  renderMap({ onVisibleBoundsChange });
  fireEvent(screen.root, 'regionChangeComplete', REGION);
  expect(onVisibleBoundsChange).toHaveBeenCalledWith(BOUNDS);
});

it('reports a press on the map as a point', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent.press(screen.root, { nativeEvent: { coordinate: COORDINATE } });
  expect(onPress).toHaveBeenCalledWith(POINT);
});

it('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press', coordinate: COORDINATE } });
  expect(onPress).not.toHaveBeenCalled();
});

it('reports where a marker was dragged', () => {
  const onDragEnd = jest.fn();
  renderMap({ markers: [{ ...MARKER, onDragEnd }] });
  fireEvent(screen.getByLabelText(MARKER.label), 'dragEnd', {
    nativeEvent: { coordinate: COORDINATE },
  });
  expect(onDragEnd).toHaveBeenCalledWith(POINT);
});

it("replaces a marker's view when its viewKey changes", () => {
  renderMap({ markers: [MARKER] });
  const previousView = screen.getByTestId('mark');
  screen.rerender(<TestMap markers={[{ ...MARKER, viewKey: 'done' }]} />);
  expect(screen.getByTestId('mark')).not.toBe(previousView);
});
