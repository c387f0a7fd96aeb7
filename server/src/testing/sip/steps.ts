// Pieces of sipp scenarios. A party's script is a list of them.

const send = (lines: string[], attributes = ''): string =>
  `<send ${attributes}><![CDATA[\n${lines.join('\n')}\n]]></send>`;
const RETRANSMIT = 'retrans="500"';
const NO_BODY = ['Content-Length: 0', ''];
const CONTACT = 'Contact: <sip:[local_ip]:[local_port]>';

const sdp = (direction = 'sendrecv'): string[] => [
  'Content-Type: application/sdp',
  'Content-Length: [len]',
  '',
  'v=0',
  'o=- 1 [cseq] IN IP4 [local_ip]',
  's=-',
  'c=IN IP4 [media_ip]',
  't=0 0',
  'm=audio [rtpstream_audio_port] RTP/AVP 0',
  `a=${direction}`,
];

const request = (line: string, parties: string[], cseq: string, branch = '[branch]'): string[] => [
  `${line} SIP/2.0`,
  `Via: SIP/2.0/UDP [local_ip]:[local_port];branch=${branch}`,
  ...parties,
  'Call-ID: [call_id]',
  `CSeq: ${cseq}`,
  'Max-Forwards: 70',
];

const reply = (status: string, tag = ''): string[] => [
  `SIP/2.0 ${status}`,
  '[last_Via:]',
  '[last_Record-Route:]',
  '[last_From:]',
  `[last_To:]${tag}`,
  '[last_Call-ID:]',
  '[last_CSeq:]',
];

export const talk = (ms: number): string => `<pause milliseconds="${ms}"/>`;
export const play = (muLawFile: string): string =>
  `<nop><action><exec rtp_stream="${muLawFile},-1,0"/></action></nop>`;
export const hears = (status: number): string => `<recv response="${status}"/>`;
export const agreesTo = (method: string): string =>
  `<recv request="${method}"/>${send([...reply('200 OK'), ...NO_BODY])}`;

const DIALLED = 'sip:[service]@[remote_ip]:[remote_port]';
const FROM = 'From: <sip:[caller]@[local_ip]>;tag=[pid]-[call_number]';
const FIRST_BRANCH = 'z9hG4bK-[pid]-[call_number]';
const opening = (method: string, toTag = ''): string[] =>
  request(`${method} ${DIALLED}`, [FROM, `To: <${DIALLED}>${toTag}`], `1 ${method}`, FIRST_BRANCH);
const inCall = (method: string, cseq: number): string[] =>
  request(
    `${method} [next_url]`,
    [FROM, `To: <${DIALLED}>[peer_tag_param]`, '[routes]'],
    `${cseq} ${method}`,
  );
const mayHear = (status: number): string => `<recv response="${status}" optional="true"/>`;
const refused = (status: number): string =>
  mayHear(100) +
  mayHear(180) +
  hears(status) +
  send([...opening('ACK', '[peer_tag_param]'), ...NO_BODY]);

export const caller = {
  pings: send([...opening('OPTIONS'), ...NO_BODY], RETRANSMIT),
  dials: send([...opening('INVITE'), CONTACT, ...sdp()], RETRANSMIT),
  isAnswered: `${mayHear(100)}${mayHear(180)}<recv response="200" rrs="true"/>${send([...inCall('ACK', 1), ...NO_BODY])}`,
  isRefused: refused,
  cancels: send([...opening('CANCEL'), ...NO_BODY]) + hears(200) + refused(487),
  // With no buyer ringing yet, the INVITE is answered before the CANCEL.
  cancelsEarly: send([...opening('CANCEL'), ...NO_BODY]) + hears(487) + hears(200),
  holds:
    send([...inCall('INVITE', 2), CONTACT, ...sdp('sendonly')], RETRANSMIT) +
    mayHear(100) +
    hears(200) +
    send([...inCall('ACK', 2), ...NO_BODY]),
  hangsUp: send([...inCall('BYE', 4), ...NO_BODY], RETRANSMIT) + hears(200),
};

const TAG = ';tag=buyer-[call_number]';
// Sent at once, a final reply can overtake the 180 in another SIP worker, and sipp then gives up.
const PICK_UP = talk(300);
const ACKED = '<recv request="ACK"/>';
const remember = (header: string, name: string): string =>
  `<ereg regexp=".*" search_in="hdr" header="${header}:" assign_to="${name}"/>`;
const toCaller = (method: string, cseq: number): string[] =>
  request(
    `${method} [next_url]`,
    [`From:[$buyer]${TAG}`, 'To:[$caller]', '[routes]'],
    `${cseq} ${method}`,
  );

const RINGING = send([...reply('180 Ringing', TAG), CONTACT, ...NO_BODY]);
const TERMINATED =
  send([...reply('487 Request Terminated', TAG).slice(0, -1), 'CSeq: 1 INVITE', ...NO_BODY]) +
  ACKED;

export const buyer = {
  rings:
    `<recv request="INVITE" rrs="true"><action>${remember('From', 'caller')}${remember('To', 'buyer')}</action></recv>` +
    '<Reference variables="caller,buyer"/>' +
    RINGING,
  answers: PICK_UP + send([...reply('200 OK', TAG), CONTACT, ...sdp()], RETRANSMIT) + ACKED,
  refuses: (status: string): string =>
    PICK_UP + send([...reply(status, TAG), CONTACT, ...NO_BODY]) + ACKED,
  isCancelled: agreesTo('CANCEL') + TERMINATED,
  // Some phone systems keep repeating their 180. The period avoids the 30 s at which CANCEL comes.
  ringsUntilCancelled:
    `<label id="again"/>${RINGING}<recv request="CANCEL" timeout="20000" ontimeout="again"/>` +
    send([...reply('200 OK'), ...NO_BODY]) +
    TERMINATED,
  isHeld: `<recv request="INVITE"/>${send([...reply('200 OK'), CONTACT, ...sdp('recvonly')])}${ACKED}`,
  transfers: send([...toCaller('REFER', 1), 'Refer-To: <sip:+19005550100@[local_ip]>', ...NO_BODY]),
  hangsUp: send([...toCaller('BYE', 2), ...NO_BODY], RETRANSMIT) + hears(200),
};
