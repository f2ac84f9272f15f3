import type { OrderView } from '@field-repair/client';
import { canTake, isUnfinished } from '@field-repair/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../ui/banner.tsx';
import { BelowTheFold } from '../../ui/below-the-fold.tsx';
import { Docket, Section } from '../../ui/docket.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { OrderLines } from '../bill/order-lines.tsx';
import { SettledBill } from '../bill/settled-bill.tsx';
import { markChanged } from '../notices/changed-banner.tsx';
import { ReminderBanners } from '../notices/reminder-banners.tsx';
import { CollectSheet } from '../payment/collect-sheet.tsx';
import { useSession } from '../session/session.ts';
import { stopReasons } from '../sync/attention-card.tsx';
import { ZoneNote } from '../words/formats.tsx';
import { noteWords } from '../words/order-words.ts';
import { DeclineSheet } from './decline-sheet.tsx';
import { EstimateSheet } from './estimate-sheet.tsx';
import { JobDocket } from './job-docket.tsx';
import { MissingOrder, OrderHeader } from './missing-order.tsx';
import { NoteSheet } from './note-sheet.tsx';
import { OrderActions, type SheetStep } from './order-actions.tsx';
import { Timeline } from './timeline.tsx';
import { useRoutedOrder } from './use-order.ts';

function StoppedBanner({ order }: { order: OrderView }): ReactElement | null {
  const { t } = useLingui();
  const entry = useStore(useSession().outbox, ({ attention }) =>
    attention.find((stopped) => stopped.order?.id === order.id),
  );
  if (!entry) return null;
  return (
    <Banner
      tone="amber"
      message={t`Needs attention`}
      detail={t(stopReasons[entry.reason])}
      action={{ label: t`Details`, onPress: () => router.push('/sync') }}
    />
  );
}

export function OrderScreen(): ReactElement {
  const { t } = useLingui();
  const session = useSession();
  const routed = useRoutedOrder();
  const { id, order, history } = routed;
  const [sheet, setSheet] = useState<SheetStep | null>(null);
  useEffect(() => () => markChanged(id, null), [id]);
  if (!order) return <MissingOrder {...routed} />;

  // A sheet goes by itself once its step is no longer possible, as when dispatch cancels.
  const open = sheet && canTake(order, sheet) ? sheet : null;
  const sheetProps = { order, onClose: () => setSheet(null) };
  const readOnly = order.status === 'cancelled' || order.status === 'declined';
  const visits = history?.earlier_visits ?? [];
  return (
    <Screen
      header={<OrderHeader title={order.number} orderId={id} />}
      footer={!readOnly && <OrderActions order={order} openSheet={setSheet} />}
    >
      <StoppedBanner order={order} />
      {session.hasStrandedBill(id) && (
        <Banner
          tone="amber"
          message={t`You had begun a bill. If the customer paid, send it to dispatch.`}
          action={{ label: t`Open bill`, onPress: () => router.push(`/orders/${id}/settle`) }}
        />
      )}
      <ReminderBanners orderId={id} />
      <JobDocket order={order} />
      <BelowTheFold>
        {isUnfinished(order) && (
          <Docket>
            <ListRow
              icon="message"
              color="carbon"
              label={t`Tell dispatch`}
              detail={order.open_note ? noteWords(order.open_note) : undefined}
              onPress={() => setSheet('note')}
            />
          </Docket>
        )}
        {order.status === 'settled' && <SettledBill {...routed} order={order} />}
        {visits.length > 0 && (
          <Section title={t`Your earlier visits`}>
            <OrderLines orders={visits} about="fault" />
          </Section>
        )}
        <Timeline order={order} history={history} />
        <ZoneNote />
      </BelowTheFold>

      {(open === 'accept' || open === 'estimate') && <EstimateSheet type={open} {...sheetProps} />}
      {open === 'decline' && <DeclineSheet {...sheetProps} />}
      {open === 'note' && <NoteSheet {...sheetProps} />}
      {open === 'collect' && <CollectSheet {...sheetProps} />}
    </Screen>
  );
}
