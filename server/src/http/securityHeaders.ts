import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';

const CONTENT_POLICY = {
  'img-src': ["'self'", 'blob:', 'data:'],
  'connect-src': ["'self'", 'blob:', 'data:'],
  'style-src': ["'self'", "'unsafe-inline'"],
  'font-src': ["'self'"],
  'upgrade-insecure-requests': null,
};

/** Helmet's headers are the same for every reply, so it sets them once, on a reply that goes nowhere. */
export function securityHeaders(): OutgoingHttpHeaders {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } })(sample.req, sample, () => undefined);
  return { ...sample.getHeaders() };
}
