import AsyncStorage from '@react-native-async-storage/async-storage';
import { choicesSchema, DEFAULT_CHOICES, type CallChoices } from '@/lib/calls/choices';

const keyOf = (membershipId: string): string => `call-choices:${membershipId}`;

export async function readChoices(membershipId: string): Promise<CallChoices> {
  const stored = await AsyncStorage.getItem(keyOf(membershipId));
  return choicesSchema.safeParse(JSON.parse(stored ?? 'null')).data ?? DEFAULT_CHOICES;
}

export function writeChoices(membershipId: string, choices: CallChoices): Promise<void> {
  return AsyncStorage.setItem(keyOf(membershipId), JSON.stringify(choices));
}
