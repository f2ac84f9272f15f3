import { toHalfWidth } from '@field-repair/core';

/** The origin of an address as people type or paste it, https unless it says otherwise. */
export function parseServerAddress(typed: string): string | null {
  const text = toHalfWidth(typed).replace(/。/g, '.').trim();
  if (text === '' || /\s/.test(text)) return null;
  try {
    const url = new URL(text.includes('://') ? text : `https://${text}`);
    // In "https://firm.cn@other.cn" the server is other.cn, which is not what a reader sees.
    return /^https?:$/.test(url.protocol) && url.username === '' ? url.origin : null;
  } catch {
    return null;
  }
}
