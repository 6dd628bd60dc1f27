import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { DevApi } from '../../DevApi';
import type { FakeDevice } from '../../fakes/FakeDevice';
import { useDeviceState } from './useDeviceState';

const MESSAGE_POLL_INTERVAL_MS = 1500;

interface Props {
  device: FakeDevice;
  onSignIn: (token: string) => void;
  server: DevApi;
}

export function LoginControls({
  device,
  onSignIn,
  server,
}: Props): ReactElement {
  const recipient = useDeviceState(device).codeRecipient;
  const logins = useQuery({
    queryFn: () => server.readLogins(),
    queryKey: ['logins'],
  });
  const messages = useQuery({
    enabled: recipient !== '',
    queryFn: () => server.readMessages(recipient),
    queryKey: ['messages', recipient],
    refetchInterval: MESSAGE_POLL_INTERVAL_MS,
    retry: false,
  });
  const signIn = useMutation({
    mutationFn: (identifier: string) => server.createSessionToken(identifier),
    onSuccess: onSignIn,
  });
  const error = logins.error ?? signIn.error;

  return (
    <section>
      <h2>Test logins</h2>
      <div className="logins">
        {logins.data?.map(({ identifier, name, role }) => (
          <button
            disabled={signIn.isPending}
            key={identifier}
            onClick={() => signIn.mutate(identifier)}
            type="button"
          >
            <strong>
              {name} · {role}
            </strong>
            <span>{identifier}</span>
          </button>
        ))}
      </div>
      {error && (
        <p role="alert">
          {server.url}: {error.message}
        </p>
      )}
      <label>
        Latest code or message to
        <input
          onChange={({ target }) =>
            device.update({ codeRecipient: target.value })
          }
          placeholder="e-mail or phone number"
          value={recipient}
        />
      </label>
      <pre>{messages.data?.[0] ?? 'Nothing has been sent yet.'}</pre>
    </section>
  );
}
