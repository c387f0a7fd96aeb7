import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. While `isDown`, it turns every connection away. */
export async function startSmtp() {
  const state = { isDown: false, inbox: [] };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, accept) => accept(state.isDown ? new Error('Down') : undefined),
    async onData(stream, { envelope }, done) {
      const { subject, text, headers } = await simpleParser(stream);
      const to = envelope.rcptTo.map(({ address }) => address);
      state.inbox.push({ to, subject, text, headers, link: /^https?:\S+$/m.exec(text)?.[0] });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mailTo: (address) => state.inbox.filter(({ to }) => to.includes(address)),
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
