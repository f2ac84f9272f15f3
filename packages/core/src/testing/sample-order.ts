import type { Order } from '../wire/order.ts';

export const NINE = '2027-03-01T01:00:00.000Z';

/** Assigned at nine in the morning, Shanghai time. */
export function sampleOrder(fields: Partial<Order> = {}): Order {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    company_id: '22222222-2222-4222-8222-222222222222',
    technician_id: '33333333-3333-4333-8333-333333333333',
    number: 'WO-1042',
    customer_name: '李秀英',
    customer_phone: '139 0013-9000',
    address: '上海市徐汇区漕溪北路88号',
    lat: null,
    lng: null,
    place_approximate: false,
    fault: '冰箱不制冷',
    appointment_at: NINE,
    status: 'assigned',
    estimated_done_at: null,
    decline_reason: null,
    cancel_reason: null,
    open_note: null,
    created_at: NINE,
    assigned_at: NINE,
    accepted_at: null,
    started_at: null,
    settled_at: null,
    cancelled_at: null,
    total_cents: null,
    payment_method: null,
    payment_channel: null,
    collected_at: null,
    collected_by: null,
    collected_method: null,
    collected_channel: null,
    needs_follow_up: false,
    follow_up_of: null,
    updated_at: NINE,
    version: 1,
    last_action_id: null,
    last_dispatch_version: 1,
    ...fields,
  };
}
