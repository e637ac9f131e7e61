import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewDevice } from './createPreviewDevice';

// Each value of ?phone= has its own storage, so two tabs can be two phones.
const device = createPreviewDevice(new URLSearchParams(location.search).get('phone') ?? '1');
window.previewDevice = device;

createRoot(document.getElementById('root')!).render(
  <App device={device} apiUrl={`${location.origin}/api`} />,
);
