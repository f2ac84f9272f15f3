import type { Technician } from '@field-repair/core';
import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Dialog } from '../ui/dialog.tsx';
import { QrCode } from '../ui/qr-code.tsx';

const THIS_COMPUTER = /^(?:(?:.+\.)?localhost|127(?:\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;

export function SignInCode({ technician }: { technician: Technician }): ReactNode {
  const { display_name: name, phone, email } = technician;
  const link = `${location.origin}/sign-in?account=${encodeURIComponent(phone ?? email ?? '')}`;
  const host = location.hostname;
  return (
    <Dialog title={t`Sign-in code for ${name}`}>
      <div className="body centred" tabIndex={0}>
        {THIS_COMPUTER.test(host) && (
          <p role="alert" className="banner amber">
            {t`A phone cannot reach “${host}”, which means this computer only. Open the desk at the server’s network address, then show this code again.`}
          </p>
        )}
        <QrCode text={link} label={t`Sign-in code`} />
        <p>{t`Scan it with the phone’s camera. It opens Sign-in with the account filled in, and holds no password.`}</p>
        <code>{link}</code>
      </div>
    </Dialog>
  );
}
