import { launchPhone } from './launchPhone.js';

const phones = [];
afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.stop())));

/** Like launchPhone, but `reportError` is a mock and the phone stops after the test. */
export async function startPhone(login, options) {
  const phone = await launchPhone(login, { ...options, reportError: jest.fn() });
  phones.push(phone);
  return phone;
}
