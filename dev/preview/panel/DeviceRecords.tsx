import type { ReactElement } from 'react';

import type { FakeDevice } from '../../fakes/FakeDevice';
import { useDeviceState } from './useDeviceState';

/** Shows what the app handed to the share sheet, the clipboard, the dialer and other apps. */
export function DeviceRecords({
  device,
}: {
  device: FakeDevice;
}): null | ReactElement {
  const { clipboardText, dialedNumbers, openedUrls, sharedFiles } =
    useDeviceState(device);
  const records = Object.entries({
    Copied: clipboardText,
    Dialed: dialedNumbers.at(-1),
    Opened: openedUrls.at(-1),
  }).filter(([, value]) => value);
  if (records.length === 0 && sharedFiles.length === 0) {
    return null;
  }
  return (
    <section>
      <h2>Sent to the phone</h2>
      {sharedFiles.map(({ mimeType, name, text }, index) => (
        <a
          download={name}
          href={`data:${mimeType},${encodeURIComponent(text)}`}
          key={index}
        >
          {name}
        </a>
      ))}
      {records.map(([label, value]) => (
        <p key={label}>
          {label}: {value}
        </p>
      ))}
    </section>
  );
}
