import { createStore } from 'zustand';
import type { IconComponent } from '../constants/icon';
import type { Tone } from '../constants/theme';
import { describeError } from '../i18n/describeError';

/** react-native-screens emits no event when the dismissal of an unmounted sheet ends. */
const SHEET_DISMISSAL_DURATION_MS = 500;

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export type ToastTone = Extract<Tone, 'success' | 'warning' | 'danger'>;

interface OverlayState {
  toast: { message: string; tone: ToastTone } | null;
  confirmation: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  sheet: {
    title: string;
    choices: Choice<unknown>[];
    resolve: (choiceIndex: number | null) => void;
  } | null;
  /** Includes sheets that are still animating out. */
  presentedSheetCount: number;
}

/** The toast, dialog and sheet that are open. */
export class Overlays {
  readonly store = createStore<OverlayState>(() => ({
    toast: null,
    confirmation: null,
    sheet: null,
    presentedSheetCount: 0,
  }));

  showToast(message: string, tone: ToastTone = 'success'): void {
    this.store.setState({ toast: { message, tone } });
  }

  showError(error: unknown): void {
    this.showToast(describeError(error), 'danger');
  }

  /** Counts a native sheet as presented. Call the returned function when its dismissal starts. */
  trackPresentedSheet(): () => void {
    const changeCount = (delta: number): void =>
      this.store.setState(state => ({ presentedSheetCount: state.presentedSheetCount + delta }));
    changeCount(1);
    return () => {
      setTimeout(() => changeCount(-1), SHEET_DISMISSAL_DURATION_MS);
    };
  }

  cancelConfirmation(): void {
    this.store.getState().confirmation?.resolve(false);
  }

  askConfirmation(options: ConfirmOptions): Promise<boolean> {
    this.cancelConfirmation();
    return new Promise(resolvePromise => {
      const resolve = (isConfirmed: boolean): void => {
        this.store.setState({ confirmation: null });
        resolvePromise(isConfirmed);
      };
      this.store.setState({ confirmation: { ...options, resolve } });
    });
  }
}
