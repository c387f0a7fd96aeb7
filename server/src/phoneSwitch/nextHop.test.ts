import { expect, test } from 'vitest';
import { findHop } from './nextHop';

// Literal addresses only, so nothing is looked up or sent.
const settings = {
  listen: { host: '192.0.2.1', port: 5060 },
  trunks: ['198.51.100.0/24'],
  outbound: { host: '203.0.113.1', port: 5060 },
  allowPrivateTargets: false,
};

test('a SIP target is sent to the address that was checked', async () => {
  expect(await findHop('sip:desk@203.0.113.9;transport=TCP', settings)).toEqual({
    uri: 'sip:desk@203.0.113.9;transport=TCP',
    via: 'sip:203.0.113.9:5060;transport=tcp',
  });
});

test.each([
  ['sip:desk@10.0.0.1', /private/],
  ['sip:+19005550100@192.0.2.1', /this switch/],
  ['sip:+19005550100@198.51.100.7', /trunks/],
  ['sip:+19005550100@203.0.113.1:5080', /trunks/],
  ['sips:desk@203.0.113.9', /only sip:/],
])('%s is not dialled', async (target, reason) => {
  await expect(findHop(target, settings)).rejects.toThrow(reason);
});

test('a number cannot be dialled without an outbound trunk', async () => {
  await expect(findHop('+12125550112', { ...settings, outbound: undefined })).rejects.toThrow(
    /SIP_OUTBOUND/,
  );
});
