import type { SecretStore } from './secretStore';

/** A browser has no keychain, which is why its build signs in to no real drive. */
export const deviceSecrets: SecretStore = {
  read: async (name) => localStorage.getItem(name),
  save: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
