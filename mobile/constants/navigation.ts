import { can, type Permission } from '@ppc/core/access/permissions';
import type { OwnMembership } from '@ppc/core/contract/identity';
import type { ReplyOf } from '@ppc/core/contract/index';
import type { IconName, Tone } from './theme';

type SolidIcon<Name = IconName> = Name extends `${infer Solid}-outline` ? Solid : never;

export interface Tab {
  /** The route's file name, and its path. */
  name: string;
  title: string;
  /** For the bottom bar, where the title would not fit. */
  shortTitle?: string;
  icon: SolidIcon & IconName;
  tone: Tone;
  section: string;
  permission: Permission;
  /** The route of the detail screens that belong under it. */
  detail?: string;
  /** The admin queues whose waiting items its badge counts. */
  queues?: (keyof ReplyOf<'getAdminQueues'>)[];
}

// prettier-ignore
export const TABS: readonly Tab[] = [
  { name: 'status', title: 'Status', icon: 'shield-checkmark', tone: 'amber', section: 'Account', permission: 'workspace.read' },

  { name: 'calls', title: 'Calls', icon: 'call', tone: 'blue', section: 'Buying', permission: 'calls.read', detail: 'call' },
  { name: 'campaigns', title: 'Campaigns', icon: 'megaphone', tone: 'violet', section: 'Buying', permission: 'campaigns.read', detail: 'campaign' },
  { name: 'receiving', title: 'Receiving', icon: 'headset', tone: 'orange', section: 'Buying', permission: 'receiving.read' },
  { name: 'wallet', title: 'Wallet', icon: 'wallet', tone: 'green', section: 'Workspace', permission: 'wallet.read' },
  { name: 'team', title: 'Team', icon: 'people', tone: 'blue', section: 'Workspace', permission: 'team.read' },
  { name: 'support', title: 'Support', icon: 'chatbubbles', tone: 'violet', section: 'Workspace', permission: 'support.use', detail: 'ticket' },

  { name: 'overview', title: 'Overview', icon: 'pulse', tone: 'blue', section: 'Marketplace', permission: 'admin' },
  { name: 'applications', title: 'Applications', shortTitle: 'Applicants', icon: 'document-text', tone: 'green', section: 'Marketplace', permission: 'admin', queues: ['applications'] },
  { name: 'marketplace', title: 'Campaigns & offers', shortTitle: 'Campaigns', icon: 'megaphone', tone: 'violet', section: 'Marketplace', permission: 'admin', detail: 'admin-campaign' },
  { name: 'quality', title: 'Quality & disputes', shortTitle: 'Quality', icon: 'flag', tone: 'orange', section: 'Marketplace', permission: 'admin', detail: 'admin-call', queues: ['disputes', 'flaggedCalls'] },
  { name: 'access', title: 'Access', icon: 'key', tone: 'amber', section: 'Back office', permission: 'admin', detail: 'admin-workspace' },
  { name: 'admin-billing', title: 'Billing', icon: 'card', tone: 'green', section: 'Back office', permission: 'admin', queues: ['fundings'] },
  { name: 'reports', title: 'Reports', icon: 'bar-chart', tone: 'blue', section: 'Back office', permission: 'admin' },
  { name: 'admin-support', title: 'Support', icon: 'chatbubbles', tone: 'violet', section: 'Back office', permission: 'admin', detail: 'admin-ticket', queues: ['tickets'] },

  { name: 'customers', title: 'Customers', icon: 'business', tone: 'blue', section: 'Partner', permission: 'customers.manage' },
  { name: 'pricing', title: 'Pricing', icon: 'pricetags', tone: 'violet', section: 'Partner', permission: 'pricing.manage' },
  { name: 'billing', title: 'Billing', icon: 'receipt', tone: 'green', section: 'Partner', permission: 'billing.read' },

  { name: 'referrals', title: 'Referrals', icon: 'share-social', tone: 'blue', section: 'Affiliate', permission: 'referrals.read' },
  { name: 'commissions', title: 'Commissions', icon: 'trending-up', tone: 'violet', section: 'Affiliate', permission: 'commissions.read' },
  { name: 'payouts', title: 'Payouts', icon: 'cash', tone: 'green', section: 'Affiliate', permission: 'payouts.read' },
];

const BAR_SLOTS = 5;

export function tabsFor(membership: OwnMembership): Tab[] {
  const { status, kind } = membership.workspace;
  const tools = TABS.filter((tab) => tab.name !== 'status' && can(membership, tab.permission));
  const showsStatus = status !== 'approved' || kind === 'publisher' || tools.length === 0;
  return TABS.filter((tab) => (tab.name === 'status' ? showsStatus : tools.includes(tab)));
}

/** What fits in the bottom bar, and what waits behind More. */
export function splitForBar<Item>(tabs: Item[]): { inBar: Item[]; inMore: Item[] } {
  const fits = tabs.length <= BAR_SLOTS ? tabs.length : BAR_SLOTS - 1;
  return { inBar: tabs.slice(0, fits), inMore: tabs.slice(fits) };
}
