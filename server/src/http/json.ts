import { Refusal } from '@hqms/domain/errors';
import { LIMITS } from '@hqms/domain/records';
import type { FastifyInstance } from 'fastify';

/** Looks at the text, because parsing millions of open brackets would itself take the memory. */
function isTooDeep(json: string): boolean {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (inString && character === '\\') index += 1;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === '}' || character === ']') depth -= 1;
    else if ((character === '{' || character === '[') && (depth += 1) > LIMITS.jsonDepth) return true;
  }
  return false;
}

export function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, undefined);
    else if (isTooDeep(text)) done(new Refusal('tooDeep', { params: { max: LIMITS.jsonDepth } }));
    else void parse(request, text, done);
  });
}
