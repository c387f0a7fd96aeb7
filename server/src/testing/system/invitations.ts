import type { Marketplace } from './marketplace';
import type { Person } from './person';

export async function accept(person: Person, link = ''): Promise<void> {
  const { id = '', code } = Object.fromEntries(new URL(link).searchParams);
  const joined = await person.call('acceptInvitation', { params: { id }, body: { code } });
  person.workspaceId = joined.workspaceId;
}

/** The first member of a new partner or affiliate, invited by the admin. */
export async function invitedAs(
  market: Marketplace,
  kind: 'partner' | 'affiliate',
  name: string,
): Promise<Person> {
  const person = await market.person();
  const { invitation } = await market.admin.call('createAdminWorkspace', {
    body: { kind, name, email: person.email },
  });
  await accept(person, invitation.link);
  if (kind === 'partner') await person.passMfa();
  return person;
}
