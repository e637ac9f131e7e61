import { act, render, screen } from '@testing-library/react-native';
import { ConfirmDialog } from '../../../src/components/ui/ConfirmDialog';
import { RuntimeContext } from '../../../src/contexts/RuntimeContext';
import { Overlays } from '../../../src/store/Overlays';

it('appears only after a sheet has finished its dismissal', () => {
  jest.useFakeTimers();
  const overlays = new Overlays();
  const reportDismissal = overlays.trackPresentedSheet();
  reportDismissal();
  overlays.askConfirmation({ title: 'Leave the team?', message: '', confirmLabel: 'Leave' });
  render(
    <RuntimeContext value={{ overlays }}>
      <ConfirmDialog />
    </RuntimeContext>,
  );
  expect(screen.queryByText('Leave the team?')).toBeNull();

  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('Leave the team?')).toBeOnTheScreen();
});
