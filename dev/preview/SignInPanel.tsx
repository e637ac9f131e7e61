import axios from 'axios';
import { type ReactElement, useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

function usePolledList<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () =>
        axios.get(path).then(
          response => setItems(response.data),
          () => setItems([]),
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [path]);
  return items;
}

export function SignInPanel(): ReactElement {
  const logins = usePolledList<{ email: string; description: string }>('/control/logins');
  const mails = usePolledList<{ recipient: string; code: string | null }>('/control/mails');
  const latestMail = mails.find(mail => mail.code);
  return (
    <>
      <h2>Demo logins</h2>
      <ul>
        {logins.map(({ email, description }) => (
          <li key={email}>
            <code>{email}</code> {description}
          </li>
        ))}
      </ul>
      <h2>Latest code</h2>
      <code className="sign-in-code">{latestMail?.code}</code>
      {latestMail?.recipient ?? 'Request one in the app.'}
    </>
  );
}
