import type { BrowserContextOptions } from '@playwright/test';

const inShanghai = { locale: 'en-US', timezoneId: 'Asia/Shanghai' };

export const PHONE: BrowserContextOptions = {
  ...inShanghai,
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  geolocation: { latitude: 31.2323, longitude: 121.4692, accuracy: 12 },
  permissions: ['geolocation'],
};

export const DESK: BrowserContextOptions = {
  ...inShanghai,
  viewport: { width: 1440, height: 900 },
};
