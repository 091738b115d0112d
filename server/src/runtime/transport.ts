import { Refusal } from '@tierwalk/domain';
import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;

/** Both the connection and, behind a trusted proxy, the client are on this machine. */
export function isFromLoopback({ socket, ip }: Request): boolean {
  return [socket.remoteAddress, ip].every((address = '') => LOOPBACK_ADDRESS.test(address));
}

/** Refuses rather than redirects: a client that followed a redirect would go on sending its token in the clear. */
export const refusePlainHttp: RequestHandler = (request, _response, next) => {
  const staysOnThisMachine = isFromLoopback(request) && request.get('X-Forwarded-Proto') !== 'http';
  if (!request.secure && !staysOnThisMachine) throw new Refusal('https_required');
  next();
};

export const securityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A photo is shown and read from the browser's own memory until it is sent.
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  xFrameOptions: { action: 'deny' },
});
