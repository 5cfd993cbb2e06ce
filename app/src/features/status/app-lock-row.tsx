import { useState } from 'react';
import { setAppLock, useAppLock } from '../../state/app-lock';
import { Notice, Stack, SwitchRow } from '../../ui';

export function AppLockRow() {
  const { available, enabled } = useAppLock();
  const [failed, setFailed] = useState(false);

  function change(value: boolean) {
    setFailed(false);
    setAppLock(value).catch(() => setFailed(true));
  }

  return (
    <>
      <SwitchRow
        label="App lock"
        description={
          available
            ? 'Asks for your face, fingerprint or passcode at start and after a minute away.'
            : 'Needs the phone or tablet app, on a device with a passcode.'
        }
        value={enabled}
        disabled={!available}
        onChange={change}
      />
      {failed && (
        <Stack padded>
          <Notice tone="danger">The setting could not be saved on this device. Try again.</Notice>
        </Stack>
      )}
    </>
  );
}
