import { contract } from '@ppc/core/contract/index';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../db/ids';
import { HOUR_MS } from '../testing/clock';
import { openMarket } from '../testing/market';

// Written out, not computed from the policy. Each group names who gets past the guard
// (`in`) and who is sent to the authenticator (`mfa`). Everyone else gets 403 `forbidden`, or 401
// without a token of the right kind.
const APPROVED_BUYERS = 'owner member';
const BUYERS = `${APPROVED_BUYERS} pendingOwner suspendedOwner`;
const STAFF = `${BUYERS} publisher`;
const MEMBERS = `${STAFF} ownerWithoutServices admin partner suspendedPartner partnerWithoutServices affiliate suspendedAffiliate affiliateWithoutServices`;
const STALE = 'staleAdmin adminWithoutMfa stalePartner';
const PEOPLE = `${MEMBERS} ${STALE} noWorkspace removedMember outsider`;
const NOT_PEOPLE = 'anonymous wrongToken expiredToken switchKey revokedKey';

const GROUPS = [
  {
    in: `${PEOPLE} ${NOT_PEOPLE}`,
    endpoints: `getHealth getOpenApi getInstallation getTerms listPlaces setUp signUp logIn
      requestMagicLink redeemMagicLink`,
  },
  {
    in: '',
    takes: 'signature',
    endpoints: 'downloadReport downloadCalls downloadInvoice downloadRecording',
  },
  { in: 'switchKey', takes: 'key', endpoints: 'routeCall reportCallEvents uploadRecording' },
  {
    in: PEOPLE,
    endpoints: `getMe updateProfile changePassword enrollMfa verifyMfa listMemberships
      submitApplication acceptInvitation declineInvitation`,
  },
  { in: MEMBERS, mfa: STALE, endpoints: 'getWorkspace updateWorkspace' },
  { in: `${STAFF} ownerWithoutServices`, endpoints: 'listApplications' },
  {
    in: 'owner pendingOwner suspendedOwner publisher ownerWithoutServices',
    endpoints: 'resubmitApplication',
  },
  {
    in: BUYERS,
    endpoints: `listCalls listCallChanges listCallGroups getCallSummary exportCalls getCall
      getRecording submitDispute listDisputes listCampaigns getCampaignCounts getCampaign
      getCampaignInsights listBids listBidChanges listDestinations getWallet listWalletEntries
      listFundings listInvoices getInvoicePdf`,
  },
  {
    in: APPROVED_BUYERS,
    endpoints: `saveBid setBidStatus createDestination updateDestination deleteDestination
      fundWallet`,
  },
  {
    in: STAFF,
    endpoints: 'listTeam listTickets openTicket getTicket listTicketMessages replyToTicket',
  },
  {
    in: 'owner pendingOwner suspendedOwner publisher',
    endpoints: 'changeTeamRole removeTeamMember inviteTeamMember',
  },
  {
    in: 'partner partnerWithoutServices',
    mfa: 'stalePartner',
    endpoints: 'setBrand listCustomerNames',
  },
  {
    in: 'partner',
    mfa: 'stalePartner',
    endpoints: `listCustomers createCustomer inviteCustomerOwner listCustomerPrices
      setCustomerPrice clearCustomerPrice listCustomerInvoices getCustomerInvoicePdf`,
  },
  {
    in: 'affiliate',
    endpoints: 'getReferralCode listReferrals getEarnings listCommissions listPayouts',
  },
  {
    in: 'admin',
    mfa: 'staleAdmin adminWithoutMfa',
    endpoints: `listAdminWorkspaces createAdminWorkspace getAdminWorkspace updateAdminWorkspace
      listAdminTeam inviteAdminMember changeAdminMembership removeAdminMembership
      listWorkspaceActivity listPeople resetAuthenticator resetPassword listAdminApplications
      decideApplication listAdminFundings decideFunding listAdminWallets adjustWallet
      getOperatorTexts updateOperatorTexts listAdminCalls getAdminCall flagCall closeCall
      listAdminCampaigns getAdminCampaign createCampaign updateCampaign previewCampaignChange
      deleteCampaign listCampaignBids listOffers createOffer updateOffer deleteOffer getOverview
      getOverviewDays getAdminQueues getReport exportReport listRoutedDestinations
      listRoutingRules saveRoutingRule deleteRoutingRule listSwitchKeys createSwitchKey
      revokeSwitchKey listAffiliates setAffiliateRate listAdminCommissions approveCommission
      listAdminPayouts recordPayout listAdminDisputes decideDispute listAdminInvoices
      getAdminInvoicePdf getAdminRecording listAdminTickets getAdminTicket
      listAdminTicketMessages answerTicket closeTicket`,
  },
  // Last, because it ends every sign-in.
  { in: PEOPLE, endpoints: 'logOut' },
];

const words = (text = '') => text.split(/\s+/).filter(Boolean);
const ROWS = GROUPS.flatMap((group) => words(group.endpoints).map((name) => [name, group]));

function expectedAnswer(group, who) {
  if (words(group.in).includes(who)) return 'in';
  if (words(group.mfa).includes(who)) return '403 mfa_required';
  if (group.takes === 'signature') return '403 forbidden';
  const lacksToken = group.takes === 'key' || words(NOT_PEOPLE).includes(who);
  return lacksToken ? '401 unauthorized' : '403 forbidden';
}

let market;
let callers;
beforeAll(async () => {
  market = await openMarket();
  const { workspace, join, admin, db, clock } = market;
  const owner = await workspace();
  const partner = await workspace({ kind: 'partner' });
  const stale = { mfaVerifiedAtMs: clock.nowMs() - 12 * HOUR_MS };
  const removedMember = await join(owner.workspaceId);
  const expiredToken = await join(owner.workspaceId, { role: 'owner' });
  await db
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where('id', '=', removedMember.membershipId)
    .execute();
  await db
    .updateTable('sessions')
    .set({ expiresAtMs: clock.nowMs() })
    .where('userId', '=', expiredToken.userId)
    .execute();
  const { body: revoked } = await admin.post('/admin/switch-keys', { name: 'Old switch' });
  await admin.delete(`/admin/switch-keys/${revoked.id}`);

  callers = {
    anonymous: market.anonymous,
    wrongToken: market.as({ token: 'x'.repeat(43) }),
    expiredToken,
    switchKey: market.phoneSwitch,
    revokedKey: market.as({ token: revoked.key }),
    noWorkspace: await market.user(),
    outsider: market.as({ token: (await workspace()).token, workspaceId: owner.workspaceId }),
    removedMember,
    owner,
    member: await join(owner.workspaceId),
    pendingOwner: await workspace({ status: 'pending_review' }),
    suspendedOwner: await workspace({ status: 'suspended' }),
    ownerWithoutServices: await workspace({ enabledServices: [] }),
    publisher: await workspace({ kind: 'publisher' }),
    admin,
    staleAdmin: await join(admin.workspaceId, { role: 'admin', ...stale }),
    adminWithoutMfa: await join(admin.workspaceId, { role: 'admin', mfaVerifiedAtMs: null }),
    partner,
    stalePartner: await join(partner.workspaceId, { role: 'partner', ...stale }),
    suspendedPartner: await workspace({ kind: 'partner', status: 'suspended' }),
    partnerWithoutServices: await workspace({ kind: 'partner', enabledServices: [] }),
    affiliate: await workspace({ kind: 'affiliate' }),
    suspendedAffiliate: await workspace({ kind: 'affiliate', status: 'suspended' }),
    affiliateWithoutServices: await workspace({ kind: 'affiliate', enabledServices: [] }),
  };
});
afterAll(() => market.close());

test('every endpoint and every caller is listed', () => {
  expect(ROWS.map(([name]) => name).sort()).toEqual(Object.keys(contract).sort());
  expect(Object.keys(callers).sort()).toEqual(words(`${PEOPLE} ${NOT_PEOPLE}`).sort());
});

test.each(ROWS)('%s answers each kind of caller as listed', async (name, group) => {
  const { method, path } = contract[name];
  const answers = {};
  const expected = {};
  for (const [who, caller] of Object.entries(callers)) {
    const { status, body } = await caller.request(method, path.replace(/:\w+/g, newId()));
    const isStopped = status === 401 || status === 403 || status >= 500;
    answers[who] = isStopped ? `${status} ${body.code}` : 'in';
    expected[who] = expectedAnswer(group, who);
  }
  expect(answers).toEqual(expected);
});
