import type { Sharing } from '../../src/device/DeviceServices';
import { type DeviceStore, recordActivity } from './deviceState';

export class FakeSharing implements Sharing {
  readonly sharedMessages: { title: string; message: string }[] = [];
  clipboardText = '';

  constructor(private readonly store: DeviceStore) {}

  async shareMessage(title: string, message: string): Promise<void> {
    this.sharedMessages.push({ title, message });
    recordActivity(this.store, `Shared: ${message}`);
  }

  copyText(text: string): void {
    this.clipboardText = text;
    recordActivity(this.store, `Copied: ${text}`);
  }
}
