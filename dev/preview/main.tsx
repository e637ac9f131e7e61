import { type ReactElement, useState } from 'react';
import { createRoot } from 'react-dom/client';
import type { PreviewDevice } from './createPreviewDevice';
import { DevicePanel } from './DevicePanel';
import { SignInPanel } from './SignInPanel';

/** The app runs in a frame, so that its window has a phone's dimensions. */
function Preview(): ReactElement {
  const [device, setDevice] = useState<PreviewDevice>();
  return (
    <>
      <iframe
        title="Phone"
        src={`phone.html${location.search}`}
        onLoad={event => setDevice(event.currentTarget.contentWindow?.previewDevice)}
      />
      <aside>
        <SignInPanel />
        {device && <DevicePanel device={device} />}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
