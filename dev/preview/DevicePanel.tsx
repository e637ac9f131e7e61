import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewDevice } from './createPreviewDevice';

const SWITCHES = [
  { name: 'isOnline', label: 'Network' },
  { name: 'allowsCalendar', label: 'Allow calendar' },
  { name: 'allowsLocation', label: 'Allow location' },
  { name: 'allowsNotifications', label: 'Allow notifications' },
] as const;

export function DevicePanel({ device }: { device: PreviewDevice }): ReactElement {
  const { store, links } = device;
  const state = useStore(store);
  return (
    <>
      <h2>Phone</h2>
      {SWITCHES.map(({ name, label }) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={state[name]}
            onChange={event => store.setState({ [name]: event.target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      <label>
        <input
          type="checkbox"
          checked={state.scheme === 'dark'}
          onChange={event => store.setState({ scheme: event.target.checked ? 'dark' : 'light' })}
        />{' '}
        Dark system appearance
      </label>
      <form action={form => links.simulateIncomingUrl(String(form.get('url')))}>
        <input name="url" aria-label="Deep link" placeholder="stoopside://events/ID" />{' '}
        <button>Open link</button>
      </form>
      <a href="?phone=2" target="_blank">
        Open a second phone
      </a>
      <h2>System activity</h2>
      <ul>
        {state.activity.slice(0, 6).map((description, index) => (
          <li key={index}>{description}</li>
        ))}
      </ul>
    </>
  );
}
