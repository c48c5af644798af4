import { randomUUID } from 'expo-crypto';

export interface KeyIdentity {
  id: string;
  createdAt: string;
}

export function createKeyIdentity(): KeyIdentity {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}
