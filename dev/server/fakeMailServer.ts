import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/mail/mailer';

export interface FakeMailServer {
  url: string;
  /** Newest first; without `recipient`, the mail to every address. */
  listMail(recipient?: string): Mail[];
  setRefusing(isRefusing: boolean): void;
  stop(): Promise<void>;
}

/** An SMTP server on loopback that keeps mail in memory and forwards none. */
export async function startFakeMailServer(): Promise<FakeMailServer> {
  const inbox: Mail[] = [];
  let isRefusing = false;
  const smtpServer = new SMTPServer({
    // The certificate that smtp-server bundles for STARTTLS has expired.
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback): void {
      callback(isRefusing ? new Error(`<${address}> is refused`) : null);
    },
    onData(stream, { envelope }, callback): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        inbox.unshift(
          ...envelope.rcptTo.map(({ address }) => ({
            to: address,
            subject,
            text,
          })),
        );
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    listMail: recipient =>
      inbox.filter(mail => !recipient || mail.to === recipient),
    setRefusing: value => {
      isRefusing = value;
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
