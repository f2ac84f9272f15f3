import type { Item, Signature } from '@field-repair/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../ui/list-row.tsx';
import { SignatureInk } from '../signature/signature-ink.tsx';
import { SignatureScreen } from '../signature/signature-screen.tsx';

interface SignatureFieldProps {
  /** Null while the bill is empty or has a line that cannot be read. */
  items: readonly Item[] | null;
  signature: Signature | null;
  onChange: (signature: Signature) => void;
}

export function SignatureField({ items, signature, onChange }: SignatureFieldProps): ReactElement {
  const { t } = useLingui();
  const [signing, setSigning] = useState(false);
  const [wasSigned, setWasSigned] = useState(false);
  if (signature && !wasSigned) setWasSigned(true);

  function detail(): string {
    if (signature) return t`Signed. Changing the bill clears it.`;
    if (wasSigned) return t`The bill changed, so the signature was cleared.`;
    return items ? t`Optional` : t`Optional. Finish the items first.`;
  }

  return (
    <>
      <ListRow
        icon="pen"
        color={wasSigned && !signature ? 'amber' : undefined}
        label={t`Customer signature`}
        detail={detail()}
        onPress={items ? () => setSigning(true) : undefined}
      >
        {signature && <SignatureInk small signature={signature} />}
      </ListRow>
      {signing && items && (
        <SignatureScreen
          items={items}
          onClose={() => setSigning(false)}
          onSigned={(signed) => {
            setSigning(false);
            onChange(signed);
          }}
        />
      )}
    </>
  );
}
