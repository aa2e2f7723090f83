import { sendControlRequest } from '../sendControlRequest';

/** The fake SMTP server refuses every recipient at this domain. */
export const REJECTED_DOMAIN = 'rejected.example.com';

export interface InboxMessage {
  id: string;
  receivedAt: number;
  /** The SMTP envelope's recipients. */
  recipients: string[];
  from: { name: string; address: string };
  headerNames: string[];
  subject: string;
  text: string;
  html: string;
}

export interface InboxClient {
  /** Returns the received messages, newest first: all of them, or those sent to `recipient`. */
  listMessages(recipient?: string): Promise<InboxMessage[]>;
}

export function createInboxClient(url: string): InboxClient {
  return {
    listMessages(recipient) {
      const query = recipient ? `?recipient=${encodeURIComponent(recipient)}` : '';
      return sendControlRequest(`${url}/control/messages${query}`);
    },
  };
}
