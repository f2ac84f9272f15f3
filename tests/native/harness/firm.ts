import { Firm } from '../../support/firm.ts';

const { url, company, key } = JSON.parse(process.env.NATIVE_TEST_FIRM!);

export const firm = new Firm(url, company, key);
