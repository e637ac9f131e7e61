import type { ReactElement } from 'react';
import type { ColorScheme } from '../constants/theme';
import type { Bounds, Point } from '../utils/geo';

export interface MapMarker {
  id: string;
  point: Point;
  label: string;
  view: ReactElement;
  /** Changes when `view` looks different. Android draws a marker from a bitmap of its view. */
  viewKey: string;
  /** The side of the square that `view` fills. Its centre is on `point`. */
  size: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
}

export interface MapShape {
  id: string;
  points: Point[];
  /** #RRGGBB */
  color: string;
}

export interface MapViewProps {
  /** The camera fits these bounds at first, and again whenever their values change. */
  bounds: Bounds;
  /** Each new object moves the camera to it, wherever the user has panned. */
  focusBounds?: Bounds | null;
  scheme: ColorScheme;
  isInteractive: boolean;
  markers?: MapMarker[];
  polygons?: MapShape[];
  polylines?: MapShape[];
  onPress?: (point: Point) => void;
  onVisibleBoundsChange?: (bounds: Bounds) => void;
}

export interface PdfViewProps {
  uri: string;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

/** Mounted while the picker is open: inline on iOS, as dialogs on Android. */
export interface DatePickerProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  scheme: ColorScheme;
  onChange: (value: Date) => void;
  onClose: () => void;
}
