import { MINUTE_MS, SERVER_TIME_HEADER } from '@field-repair/core';

export interface PhotoRequest {
  url: string;
  headers: Record<string, string>;
}

/** Rejects on a Wi-Fi portal's page too, which must not be kept as the photo. */
export async function fetchPhoto({ url, headers }: PhotoRequest): Promise<ArrayBuffer> {
  const reply = await fetch(url, { headers, signal: AbortSignal.timeout(MINUTE_MS) });
  if (!reply.ok || !reply.headers.has(SERVER_TIME_HEADER)) {
    throw new Error(`The server did not give the photo (status ${reply.status})`);
  }
  return reply.arrayBuffer();
}
