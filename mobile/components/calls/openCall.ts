import { router } from 'expo-router';

export function openCall(id: string): void {
  router.push({ pathname: '/call/[id]', params: { id } });
}
