import { againstRule, forbidden, invalid, Refusal, tooLarge } from '../refusals.js';

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
// PostgreSQL's classes for lost connections, deadlocks and shutdowns, and the sockets' own codes.
const DATABASE_AWAY = /^(08...|40...|53300|57P0.|ECONNREFUSED|ECONNRESET|EPIPE)$/;

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  const code = String(error.code);
  if (error.statusCode === 413) return tooLarge('too_large', 'The request is too large.');
  if (error.statusCode >= 400 && error.statusCode < 500) return invalid('invalid', error.message);
  if (code === '42501' && /row-level security/.test(error.message)) {
    return forbidden('forbidden', 'You may not change this.');
  }
  if (code === '23505') return againstRule('duplicate', 'This already exists.');
  if (code === '23503') return invalid('unknown_reference', 'This names something that does not exist.');
  if (/^22...$/.test(code))
    return invalid('invalid', 'A value is out of range or has a forbidden character.');
  if (DISK_FULL.test(code))
    return new Refusal(507, 'disk_full', "The server's disk is full. Tell its administrator.");
  if (DATABASE_AWAY.test(code) || /^Connection terminated|not queryable/.test(error.message)) {
    return new Refusal(503, 'server_busy', 'The database is not answering. Try again in a moment.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server.');
}

export function answerErrors(api) {
  api.setErrorHandler((error, request, reply) => {
    const { statusCode, code, message, details } = asRefusal(error);
    if (statusCode >= 500) request.log.error({ err: error }, message);
    else if (error.severity) request.log.warn({ err: error }, 'refused by the database');
    reply.removeHeader('content-disposition').type('application/json');
    reply.code(statusCode).send({ ...details, code, message });
  });
}
