import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import { DatabaseError } from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';
import { pinoHttp } from 'pino-http';

const MAIL_ADDRESS = /[^\s@<>]{1,64}@[^\s@<>]+/g;
const DATA_EXCEPTION = '22';

/** Keeps only what cannot be personal: PostgreSQL and SMTP servers quote the values that they refuse. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const quotesValue = error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: quotesValue ? `value refused by ${error.routine}` : error.message.replace(MAIL_ADDRESS, '…'),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** A line per request. It names the route's pattern, since paths and queries hold what people typed. */
export function logRequests(logger: Logger): RequestHandler {
  const outcome = (
    request: Request,
    response: Response,
    { responseTime }: { responseTime: number },
  ): object => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    ms: responseTime,
  });
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { err: describeError, req: () => undefined },
    genReqId: (_request, response) => {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    customSuccessObject: outcome,
    customErrorObject: (request, response, _error, timing) => outcome(request, response, timing),
  });
}
