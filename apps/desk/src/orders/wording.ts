import type {
  NoteKind,
  Order,
  OrderStatus,
  PaymentChannel,
  PaymentMethod,
} from '@field-repair/core';
import { t } from '@lingui/core/macro';
import type { Marked } from '../ui/stamp.tsx';

export function statuses(): Record<OrderStatus, Marked> {
  return {
    assigned: { tone: 'carbon', text: t`Pending` },
    accepted: { tone: 'carbon', text: t`Accepted` },
    in_progress: { tone: 'amber', text: t`In progress` },
    settled: { tone: 'green', text: t`Settled` },
    declined: { tone: 'faded', text: t`Declined` },
    cancelled: { tone: 'faded', text: t`Cancelled` },
  };
}

export function orderStatus({ status, technician_id }: Order): Marked {
  if (status === 'assigned' && !technician_id) return { tone: 'red', text: t`Unassigned` };
  return statuses()[status];
}

export function paymentText(method: PaymentMethod, channel: PaymentChannel | null = null): string {
  if (channel) return { wechat: t`WeChat Pay`, alipay: t`Alipay` }[channel];
  return { cash: t`Cash`, transfer: t`Transfer`, card: t`Card`, unpaid: t`Unpaid` }[method];
}

export function noteText({ kind, text }: { kind: NoteKind; text: string }): string {
  const kinds = {
    customer_not_home: t`Customer not home`,
    waiting_for_parts: t`Waiting for parts`,
    other: '',
  };
  return [kinds[kind], text].filter(Boolean).join(' · ');
}
