import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativePdfView } from '../../../src/device/native/NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

it("turns off the library's trust in all certificates", () => {
  render(<NativePdfView uri="file:///flyer.pdf" />);
  expect(screen.root).toHaveProp('trustAllCerts', false);
});

it('reports the first page when the document has loaded', () => {
  const onPageChange = jest.fn();
  render(<NativePdfView uri="file:///flyer.pdf" onPageChange={onPageChange} />);
  fireEvent(screen.root, 'loadComplete', 4);
  expect(onPageChange).toHaveBeenCalledWith(1, 4);
});
