import type { FastifyRequest, FastifyServerOptions } from "fastify";

export interface LogStream {
  write(line: string): void;
}

/**
 * Addresses and errors carry secrets: an ID token in a query, a ticket code in a database error's
 * detail, the bot's token in a failed request. So a log has the route's pattern, never its address,
 * and nothing of an error but its message and stack.
 */
export function loggerOptions(level: string, stream?: LogStream): FastifyServerOptions["logger"] {
  return {
    level,
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: ({ name, message, stack = "" }) => ({ type: name, message, stack }),
    },
  };
}
