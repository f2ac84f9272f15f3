import type { BegunBill } from '@field-repair/client';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { Docket } from '../../ui/docket.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { joined } from '../words/order-words.ts';
import { DismissButton } from './attention-card.tsx';

/** The phone has forgotten the order and its customer, so the bill is known by its lines. */
export function BegunBillCard({ bill }: { bill: BegunBill }): ReactElement {
  const { t } = useLingui();
  const open = (): void => router.push(`/orders/${bill.order_id}/settle`);
  return (
    <Docket pad="lg" gap="sm">
      <Text strong color="red">{t`This order is not assigned to you`}</Text>
      <Text>{t`You had begun a bill. If the customer paid, send it to dispatch.`}</Text>
      <Text color="faded" numberOfLines={3}>
        {joined(...bill.descriptions)}
      </Text>
      <Row wrap>
        <Button grow label={t`Open bill`} onPress={open} />
        <DismissButton id={bill.order_id} label={t`Delete bill`} />
      </Row>
    </Docket>
  );
}
