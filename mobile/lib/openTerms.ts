import { contract } from '@ppc/core/contract/index';
import { openUrl } from './openUrl';
import { SERVER_URL } from './serverUrl';

export function openTerms(): Promise<void> {
  return openUrl(`${SERVER_URL}${contract.getTerms.path}`);
}
