import type { Geolocation } from '../../src/device/DeviceServices';
import type { Point } from '../../src/utils/geo';
import type { DeviceStore } from './deviceState';

export class FakeGeolocation implements Geolocation {
  /** West 117th Street and Powell Boulevard, inside the demo campaign. */
  point: Point = { lat: 40.80384, lng: -73.95208 };

  constructor(private readonly store: DeviceStore) {}

  async requestPermission(): Promise<boolean> {
    return this.store.getState().allowsLocation;
  }

  async getCurrentPoint(): Promise<Point> {
    return this.point;
  }
}
