import './workbench.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import logoUrl from '../../../src/assets/images/logo.svg';
import { DevApi } from '../../DevApi';
import { FAKE_TOKEN_KEY } from '../../fakes/services';
import { API_URL } from '../apiUrl';
import type { PreviewHandle } from '../handle';
import { ClockControls } from './ClockControls';
import { DeviceControls } from './DeviceControls';
import { DeviceRecords } from './DeviceRecords';
import { LoginControls } from './LoginControls';

const server = new DevApi(API_URL);

/** The app in a phone frame, and beside it the controls of its fakes and of the dev server. */
function Workbench(): ReactElement {
  const [app, setApp] = useState<PreviewHandle>();
  const [launchCount, setLaunchCount] = useState(0);

  function restartWithToken(token: string): void {
    // The frame shares this tab's sessionStorage.
    sessionStorage.clear();
    sessionStorage.setItem(FAKE_TOKEN_KEY, token);
    setLaunchCount((count) => count + 1);
  }

  useEffect(() => {
    globalThis.onCrewpinPreviewStart = setApp;
  }, []);

  return (
    <div className="workbench">
      <iframe
        className="phone"
        key={launchCount}
        src={location.pathname}
        title="Crewpin"
      />
      <aside className="panel">
        <header>
          <img alt="" height={36} src={logoUrl} width={36} />
          <div>
            <h1>Crewpin preview</h1>
            <p>
              These controls simulate the phone. They are not part of the app.
            </p>
          </div>
        </header>
        {app && (
          <LoginControls
            device={app.device}
            onSignIn={restartWithToken}
            server={server}
          />
        )}
        {app && <DeviceControls device={app.device} />}
        <ClockControls onChange={() => app?.refetchQueries()} server={server} />
        {app && <DeviceRecords device={app.device} />}
      </aside>
    </div>
  );
}

export function startWorkbench(rootElement: HTMLElement): void {
  createRoot(rootElement).render(
    <QueryClientProvider client={new QueryClient()}>
      <Workbench />
    </QueryClientProvider>,
  );
}
