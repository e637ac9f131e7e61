import type { PickedFile, Pickers } from '../../src/device/DeviceServices';

export class FakePickers implements Pickers {
  /** Supplies the user's choice. Null cancels the picker. */
  chooseFile: (kind: 'image' | 'pdf' | 'any') => Promise<File | null> = async () => null;

  pickImage(): Promise<PickedFile | null> {
    return this.pickDocument('image');
  }

  async pickDocument(kind: 'image' | 'pdf' | 'any'): Promise<PickedFile | null> {
    const file = await this.chooseFile(kind);
    return (
      file && {
        name: file.name,
        size: file.size,
        appendTo: (form, name) => form.append(name, file),
      }
    );
  }
}
