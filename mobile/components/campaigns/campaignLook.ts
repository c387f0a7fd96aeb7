import type { Campaign } from '@ppc/core/contract/campaigns';
import type { IconName, Tone } from '@/constants/theme';

const LOOKS: [RegExp, IconName, Tone][] = [
  [/\b(auto|car|vehicle|tow)/i, 'car-outline', 'blue'],
  [/medic|health|dental|rehab|\baca\b/i, 'medkit-outline', 'violet'],
  [/water|plumb|flood/i, 'water-outline', 'orange'],
  [/\bpest/i, 'bug-outline', 'green'],
  [/solar|energy/i, 'sunny-outline', 'amber'],
  [/hvac|heating|cooling/i, 'thermometer-outline', 'red'],
  [/legal|injury|\blaw\b|attorney/i, 'briefcase-outline', 'amber'],
  [/debt|loan|\btax|credit|financ|mortgage/i, 'cash-outline', 'green'],
  [/travel|flight|hotel/i, 'airplane-outline', 'blue'],
  [/home|roof/i, 'home-outline', 'orange'],
  [/insur|\blife\b/i, 'shield-checkmark-outline', 'blue'],
];

/** A picture to find a campaign by, from its name or else its vertical. */
export function campaignLook({ name, vertical }: Campaign): { icon: IconName; tone: Tone } {
  const matching = (words: string): (typeof LOOKS)[number] | undefined =>
    LOOKS.find(([pattern]) => pattern.test(words));
  const [, icon = 'megaphone-outline', tone = 'violet'] =
    matching(name) ?? matching(vertical) ?? [];
  return { icon, tone };
}
