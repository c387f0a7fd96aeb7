import type { ReplyOf, RequestOf } from '@ppc/core/contract/index';
import { Person, uniqueTag } from './person';
import { PhoneSwitch } from './phoneSwitch';
import type { Server } from './server';

type Campaign = ReplyOf<'createCampaign'>;
type ApplicationFields = Partial<RequestOf<'submitApplication'>['body']>;
type BuyerOptions = ApplicationFields & { balance?: string };
type BidOptions = Partial<RequestOf<'saveBid'>['body']> & { campaign?: Campaign; balance?: string };

export interface BuyerWithBid {
  buyer: Person;
  campaign: Campaign;
  destination: ReplyOf<'createDestination'>;
  bid: ReplyOf<'saveBid'>;
}

/** A running real installation with its first admin, filled through the API alone. */
export class Marketplace {
  readonly server: Server;
  readonly url: string;
  readonly admin: Person;
  readonly phoneSwitch: PhoneSwitch;

  constructor(server: Server) {
    this.server = server;
    this.url = server.url;
    this.admin = new Person(server.url);
    this.phoneSwitch = new PhoneSwitch(server.url);
  }

  async setUp(): Promise<this> {
    const { admin, server } = this;
    const code =
      /setup\?code=(\S+)/.exec(server.running.output())?.[1] ?? server.env.SETUP_CODE ?? '';
    const body = { code, email: admin.email, password: admin.password, name: 'Ada Park' };
    admin.token = (await admin.call('setUp', { body })).token;
    await admin.passMfa(server.clockOffsetMs);
    admin.workspaceId = (await admin.call('getWorkspace')).id;
    const { key } = await admin.call('createSwitchKey', { body: { name: 'Main switch' } });
    this.phoneSwitch.token = key;
    return this;
  }

  /** Restarts with the clock moved forward to this offset from now; the admin gives a new code. */
  async moveClock(clockOffsetMs: number): Promise<void> {
    await this.server.stop();
    await this.server.start({ clockOffsetMs });
    await (await this.admin.logIn()).passMfa(clockOffsetMs);
  }

  /** A login with no workspace. */
  person(name?: string): Promise<Person> {
    return new Person(this.url).signUp(name);
  }

  async applicant(fields: ApplicationFields = {}): Promise<Person & { applicationId: string }> {
    const owner = await this.person();
    const { id, workspaceId } = await owner.call('submitApplication', {
      body: {
        legalName: `Northwind ${uniqueTag()}`,
        country: 'US',
        website: 'northwind.example.com',
        expectedDailyCalls: 50,
        verticals: ['Insurance'],
        ...fields,
      },
    });
    return Object.assign(owner, { workspaceId, applicationId: id });
  }

  /** An approved workspace's owner. Its balance is 1000.00 unless given; '0' leaves it empty. */
  async buyer({ balance = '1000.00', ...fields }: BuyerOptions = {}): Promise<Person> {
    const owner = await this.applicant(fields);
    const params = { id: owner.applicationId };
    await this.admin.call('decideApplication', { params, body: { decision: 'approved' } });
    if (Number(balance) > 0) await this.fund(owner, balance);
    return owner;
  }

  async fund(owner: Person, amount: string): Promise<void> {
    const { id } = await owner.call('fundWallet', { body: { amount } });
    await this.admin.call('decideFunding', { params: { id }, body: { decision: 'confirmed' } });
  }

  campaign(fields: Partial<RequestOf<'createCampaign'>['body']> = {}): Promise<Campaign> {
    return this.admin.call('createCampaign', {
      body: {
        name: `Auto Insurance ${uniqueTag()}`,
        vertical: 'Insurance',
        status: 'active',
        minBid: '20.00',
        bufferSec: 90,
        geo: [],
        ...fields,
      },
    });
  }

  /** A funded buyer with one destination, bidding 35.00 on a 90 s campaign. Extras set the bid. */
  async buyerWithBid({ campaign, balance, ...terms }: BidOptions = {}): Promise<BuyerWithBid> {
    campaign ??= await this.campaign();
    const buyer = await this.buyer({ balance });
    const target = `sip:${uniqueTag()}@buyer.example.com`;
    const destination = await buyer.call('createDestination', {
      body: { name: 'Main line', target, concurrencyCap: 100 },
    });
    const bid = await buyer.call('saveBid', {
      params: { id: campaign.id },
      body: { amount: '35.00', dailyCap: 100, ...terms },
    });
    return { buyer, campaign, destination, bid };
  }
}
