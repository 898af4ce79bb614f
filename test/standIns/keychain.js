import { phone } from './phone';

export const ACCESSIBLE = { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' };

export async function setGenericPassword(username, password, { service, ...options }) {
  phone.beforeWrite('keychain', service);
  phone.keychain.set(service, { username, password, ...options });
  return { service, storage: 'keychain' };
}

/** An entry that a test replaced with an error fails to decrypt. */
export async function getGenericPassword({ service }) {
  const entry = phone.keychain.get(service);
  if (entry instanceof Error) throw entry;
  return entry ?? false;
}
