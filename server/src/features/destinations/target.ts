import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import type { Db } from '../../db/tables';
import { invalid, type Refusal } from '../../refusal';
import { readSipTarget } from './sipTarget';

interface TargetPolicy {
  country: string;
  allowPrivateSipTargets: boolean;
}

const badTarget = (message: string): Refusal => invalid({ target: message });

function checkSip(typed: string, { allowPrivateSipTargets }: TargetPolicy): string {
  const sip = readSipTarget(typed);
  if (!sip) throw badTarget('Enter a plain SIP address, such as sip:desk@pbx.example.com.');
  if (sip.isPrivate && !allowPrivateSipTargets) {
    throw badTarget('That host is on a private network. Enter its public address.');
  }
  return sip.uri;
}

/** Countries with one calling code share its toll-free numbers, which parse as the largest's. */
function isInCountry(number: PhoneNumber, country: string): boolean {
  if (number.country === country) return true;
  return (
    number.getType() === 'TOLL_FREE' &&
    isSupportedCountry(country) &&
    number.countryCallingCode === getCountryCallingCode(country)
  );
}

function checkNumber(typed: string, { country }: TargetPolicy): string {
  // Numbers pasted from an address book come wrapped in invisible direction marks.
  const visible = typed.replace(/^tel:|\p{Format}/giu, '').replace(/\s/g, ' ');
  const number = parsePhoneNumberFromString(visible, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  if (!number?.isValid()) {
    throw badTarget('Enter a phone number with its area code, or an address starting with sip:.');
  }
  if (number.ext) throw badTarget('Enter a direct number. Extensions cannot be dialled.');
  if (number.getType() === 'PREMIUM_RATE') throw badTarget('Premium-rate numbers cannot be used.');
  if (!isInCountry(number, country)) {
    throw badTarget(`Enter a number in your workspace's country (${country}).`);
  }
  return number.number;
}

/** The target as the switch will dial it: a SIP URI or an E.164 number. Refuses any other. */
export async function checkTarget(db: Db, typed: string, policy: TargetPolicy): Promise<string> {
  if (/^sips?:|@/i.test(typed)) return checkSip(typed, policy);
  const number = checkNumber(typed, policy);
  const offer = await db
    .selectFrom('offers')
    .select('id')
    .where('trackingNumber', '=', number)
    .where('status', '<>', 'archived')
    .executeTakeFirst();
  if (offer) throw badTarget('That is a tracking number. Enter the number that your team answers.');
  return number;
}
